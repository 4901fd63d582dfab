import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row } from '../layout';

const STEP = 50;

interface Props<Item> {
  items: readonly Item[];
  few: number;
  children: (item: Item, position: number) => ReactNode;
}

/** The start of a list that may be long, inside a page that scrolls, with a button for more. */
export function FirstFew<Item>({ items, few, children }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(few);
  const count = Math.min(STEP, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map((item, position) => (
        <Fragment key={position}>{children(item, position)}</Fragment>
      ))}
      {count > 0 && (
        <Row>
          <Button
            variant="text"
            label={t('generate.showMore', { count })}
            onPress={() => setShown(shown + STEP)}
          />
        </Row>
      )}
    </>
  );
}
