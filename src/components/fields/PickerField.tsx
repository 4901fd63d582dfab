import { unique } from '@chalkweek/contract/collections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import type { Option } from '../choices';
import { Row } from '../layout';
import { Text } from '../Text';
import { type ControlProps, Field } from './Field';
import { Opener } from './Input';
import { OptionSheet } from './OptionSheet';

const NAMES_SHOWN = 3;

interface Choices<Value> {
  options: readonly Option<Value>[];
  /** Keeps the order of `options`, which are otherwise sorted naturally. */
  presorted?: boolean;
  /** What it means to choose nothing, such as "Any teacher". */
  placeholder?: string;
}

export function PickerField<Value extends string | number>({
  options,
  presorted,
  value,
  onChange,
  ...field
}: Choices<Value> & ControlProps<NoInfer<Value>, NoInfer<Value> | undefined>) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function pick(picked: Value | undefined) {
    setOpen(false);
    onChange(picked);
  }

  const renderNone = () =>
    field.optional && (
      <Button
        variant="secondary"
        label={field.placeholder ?? t('common.none')}
        onPress={() => pick(undefined)}
      />
    );

  return (
    <Field {...field}>
      <Opener
        {...field}
        icon="chevron-down"
        text={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          presorted={presorted}
          isChosen={candidate => candidate === value}
          onPick={pick}
          onClose={() => setOpen(false)}
          footer={renderNone}
        />
      )}
    </Field>
  );
}

export function MultiPickerField<Value extends string | number>({
  options,
  presorted,
  value,
  onChange,
  ...field
}: Choices<Value> & ControlProps<readonly NoInfer<Value>[], NoInfer<Value>[]>) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = new Set(value);
  const labels = options
    .filter(option => chosen.has(option.value))
    .map(({ label }) => label);
  const names = labels.slice(0, NAMES_SHOWN).join(', ');
  const unnamed = labels.length - NAMES_SHOWN;
  const hasAll = (values: Value[]) => values.every(each => chosen.has(each));

  function toggle(values: Value[]) {
    const toggled = new Set(values);
    onChange(
      hasAll(values)
        ? [...chosen].filter(each => !toggled.has(each))
        : unique([...chosen, ...values]),
    );
  }

  function renderFooter(matches: readonly Option<Value>[]) {
    const values = matches.map(match => match.value);
    return (
      <Row>
        <Text grow muted>
          {t('common.picker.chosen', { count: chosen.size })}
        </Text>
        {values.length > 1 && (
          <Button
            variant="text"
            label={t(
              hasAll(values)
                ? 'common.picker.selectNone'
                : 'common.picker.selectAll',
            )}
            onPress={() => toggle(values)}
          />
        )}
        <Button label={t('common.done')} onPress={() => setOpen(false)} />
      </Row>
    );
  }

  return (
    <Field {...field}>
      <Opener
        {...field}
        icon="chevron-down"
        text={
          unnamed > 0
            ? t('common.picker.andMore', { names, count: unnamed })
            : names
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          role="checkbox"
          title={field.label}
          options={options}
          presorted={presorted}
          isChosen={candidate => chosen.has(candidate)}
          onPick={picked => toggle([picked])}
          onClose={() => setOpen(false)}
          footer={renderFooter}
        />
      )}
    </Field>
  );
}
