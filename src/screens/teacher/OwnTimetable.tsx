import type { Schedule } from '@chalkweek/contract/api/schedule';
import {
  addDays,
  formatDate,
  formatDayAndMonth,
} from '@chalkweek/contract/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/choices';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { DayChips, DayList } from '../../components/week/DayList';
import type { CellAt } from '../../components/week/types';
import { WeekHead, WeekTable } from '../../components/week/WeekTable';
import { useIsWide } from '../../hooks/useIsWide';
import { firstDayToShow, ownCell, ownDays, ownWeekStart } from './ownWeek';

interface Props {
  schedule: Schedule;
  today: string;
  picked: string | undefined;
  onPick: (date: string) => void;
}

export function OwnTimetable({ schedule, today, picked, onPick }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [span = isWide ? 'week' : 'day', setSpan] = useState<'day' | 'week'>();
  const thisWeek = ownWeekStart(schedule, today);
  const date =
    picked && picked >= thisWeek ? picked : firstDayToShow(schedule, today);
  const week = ownWeekStart(schedule, date);
  const days = ownDays(schedule, date, today);
  const dayOn = (weekday: number) =>
    days.find(day => day.weekday === weekday) ?? days[0];
  const day = days.find(each => each.date === date) ?? days[0];
  const compact = span === 'week' && !isWide;

  const cellAt: CellAt = ({ weekday }, slot) => {
    const cell = ownCell(schedule, dayOn(weekday).date, slot);
    return compact ? { ...cell, note: undefined, hint: cell.note } : cell;
  };

  const titles = {
    day:
      date === today
        ? t('cover.day.todayIs', { date: formatDayAndMonth(date) })
        : formatDate(date),
    week:
      week === thisWeek
        ? t('cover.mine.thisWeek')
        : t('cover.mine.weekOf', { date: formatDayAndMonth(week) }),
  };

  return (
    <>
      <Segmented
        label={t('cover.views.label')}
        options={[
          { value: 'day', label: t('cover.mine.day') },
          { value: 'week', label: t('cover.mine.week') },
        ]}
        value={span}
        onChange={setSpan}
      />
      <Row gap="xs">
        <Text grow variant="heading" level={2}>
          {titles[span]}
        </Text>
        {date !== today && (
          <Button
            variant="text"
            label={t('cover.day.today')}
            onPress={() => onPick(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('cover.mine.previousWeek')}
          disabled={week <= thisWeek}
          onPress={() => onPick(addDays(date, -7))}
        />
        <IconButton
          icon="chevron-right"
          label={t('cover.mine.nextWeek')}
          onPress={() => onPick(addDays(date, 7))}
        />
      </Row>
      {span === 'day' ? (
        <>
          <DayChips
            days={days}
            weekday={day.weekday}
            onChange={weekday => onPick(dayOn(weekday).date)}
          />
          <DayList day={day} cellAt={cellAt} />
        </>
      ) : (
        <Column gap="none">
          <WeekHead days={days} compact={compact} />
          <WeekTable days={days} cellAt={cellAt} compact={compact} />
        </Column>
      )}
    </>
  );
}
