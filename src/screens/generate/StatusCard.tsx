import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { type IconName, IconPlate } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import type { Tone } from '../../theme/tokens';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Buttons, beside the title at a desk and under it on a phone. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  subtitle,
  actions,
  children,
}: Props) {
  const isWide = useIsWide();
  const Line = isWide ? Row : Column;
  return (
    <Card>
      <Line gap="md">
        <Row grow={isWide} gap="md">
          <IconPlate name={icon} tone={tone} size={48} />
          <Column grow gap="none">
            <Text variant="heading" level={2} aria-live="polite">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" muted>
                {subtitle}
              </Text>
            ) : null}
          </Column>
        </Row>
        {actions ? <Line>{actions}</Line> : null}
      </Line>
      {children}
    </Card>
  );
}
