import { formatDate } from '@chalkweek/contract/calendar';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Divider, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { colours, radii, space } from '../../theme/tokens';

const HEIGHT = 220;
const THEME = {
  background: colours.card,
  plotBackground: colours.card,
  grid: colours.border,
  axis: colours.border,
  text: colours.text,
  mutedText: colours.muted,
};

interface Line {
  id: string;
  name: string;
  colour: string;
  values: (number | null)[];
}

interface Props {
  title: string;
  hint: string;
  mondays: string[];
  lines: Line[];
  /** The axis runs from 0 to at least this. */
  leastTop: number;
  format: (value: number | null) => string;
}

const rowsOf = (mondays: string[], lines: Line[]) =>
  mondays.map((monday, week): Record<string, string | number | null> => ({
    label: moment(monday).format('D MMM'),
    ...Object.fromEntries(lines.map(({ id, values }) => [id, values[week]])),
  }));

/** A line for each school. The key under it gives one week's figures, so nothing rests on colour. */
export function WeeklyChart({
  title,
  hint,
  mondays,
  lines,
  leastTop,
  format,
}: Props) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [week, setWeek] = useState(mondays.length - 1);
  const top = Math.max(
    leastTop,
    ...lines.flatMap(({ values }) => values.map(Number)),
  );
  return (
    <Card title={title}>
      <Text variant="caption" muted>
        {hint}
      </Text>
      <View
        testID="plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={t('organisation.analytics.chart', { title })}
            data={rowsOf(mondays, lines)}
            xKey="label"
            series={lines.map(({ id, name, colour }) => ({
              yKey: id,
              label: name,
              color: colour,
            }))}
            width={width}
            height={HEIGHT}
            theme={THEME}
            yDomain={{ min: 0, max: top, nice: true }}
            formatYLabel={format}
            showHorizontalGridLines
            legend={false}
            crosshair
            selectedIndex={week}
            interaction={{
              mode: 'tap',
              onSelect: ({ index }) => setWeek(index),
            }}
          />
        )}
      </View>
      <Divider />
      <Row gap="none">
        <Text grow variant="label" aria-live="polite">
          {t('organisation.analytics.weekOf', {
            date: formatDate(mondays[week]),
          })}
        </Text>
        <IconButton
          plain
          icon="chevron-left"
          label={t('organisation.analytics.earlier', { title })}
          disabled={week === 0}
          onPress={() => setWeek(week - 1)}
        />
        <IconButton
          plain
          icon="chevron-right"
          label={t('organisation.analytics.later', { title })}
          disabled={week === mondays.length - 1}
          onPress={() => setWeek(week + 1)}
        />
      </Row>
      {lines.map(({ id, name, colour, values }) => (
        <Row key={id} accessible>
          <View style={[styles.swatch, { backgroundColor: colour }]} />
          <Text grow>{name}</Text>
          <Text variant="strong">{format(values[week])}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: 'hidden' },
  swatch: { width: space.md, height: space.xs, borderRadius: radii.pill },
});
