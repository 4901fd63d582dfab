import { useState } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Column } from '../layout';
import { DayChips, DayList } from './DayList';
import type { CellAt, WeekDay } from './types';
import { WeekHead, WeekTable } from './WeekTable';

interface Props {
  /** `daysOf` gives a school's. */
  days: readonly WeekDay[];
  /** What a period holds. It is not asked about breaks. */
  cellAt: CellAt;
  /** The day on show on a phone. Left out, the week keeps track of it. */
  weekday?: number;
  onWeekdayChange?: (weekday: number) => void;
}

/** A table on a wide window, and one day at a time on a phone. Each day has its own times. */
export function Week({ days, cellAt, weekday, onWeekdayChange }: Props) {
  const [chosen, choose] = useState(days.find(day => day.isToday)?.weekday);
  const isWide = useIsWide();
  const day = days.find(own => own.weekday === (weekday ?? chosen)) ?? days[0];
  if (days.length === 0) {
    return null;
  }
  return isWide ? (
    <View>
      <WeekHead days={days} />
      <WeekTable days={days} cellAt={cellAt} />
    </View>
  ) : (
    <Column>
      <DayChips
        days={days}
        weekday={day.weekday}
        onChange={onWeekdayChange ?? choose}
      />
      <DayList day={day} cellAt={cellAt} />
    </Column>
  );
}
