import type { Lesson } from '@chalkweek/contract/timetable';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { Segmented } from '../../components/choices';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { usePageScrolling } from '../../components/screen/usePageScrolling';
import { EmptyState } from '../../components/states/EmptyState';
import { DayChips, DayList } from '../../components/week/DayList';
import type { CellAt } from '../../components/week/types';
import { VIEWS } from '../../components/week/views';
import { WeekHead, WeekTable } from '../../components/week/WeekTable';
import { useIsWide } from '../../hooks/useIsWide';
import { space } from '../../theme/tokens';
import { OwnerPicker } from './OwnerPicker';
import type { Grid } from './useGrid';

interface Props {
  grid: Grid;
  cellAt: CellAt;
  /** A change of view keeps this lesson in sight. */
  following?: Lesson;
  /** Ends the toolbar. */
  status?: ReactNode;
  windowRef?: Ref<View>;
  scrolling?: ScrollViewProps & { ref: Ref<ScrollView> };
}

/** The toolbar and the days' names, which stay put, over the periods, which scroll. */
export function WeekPane({
  grid,
  cellAt,
  following,
  status,
  windowRef,
  scrolling,
}: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const page = usePageScrolling(true);
  const [wholeWeek, setWholeWeek] = useState(false);
  const { days, weekday, setWeekday, view, owner } = grid;
  const day =
    isWide || wholeWeek
      ? undefined
      : (days.find(own => own.weekday === weekday) ?? days.at(0));
  const compact = !isWide && !day;
  const margins = isWide ? styles.wide : styles.narrow;
  const weekMargins = compact ? styles.tight : margins;

  const views = (
    <Segmented
      label={t('grid.view')}
      options={VIEWS.map(value => ({ value, label: t(`grid.views.${value}`) }))}
      value={view}
      onChange={to =>
        to !== view && (following ? grid.follow(following, to) : grid.show(to))
      }
    />
  );

  return (
    <>
      {isWide ? (
        <Row style={[styles.toolbar, margins]}>
          {views}
          <Row grow>
            <OwnerPicker grid={grid} />
          </Row>
          {status}
        </Row>
      ) : (
        <Column gap="xs" style={[styles.toolbar, margins]}>
          <Row gap="xs">
            <Column grow>{views}</Column>
            <IconButton
              icon={wholeWeek ? 'view-agenda-outline' : 'view-grid-outline'}
              label={t(wholeWeek ? 'grid.showDay' : 'grid.showWeek')}
              onPress={() => setWholeWeek(!wholeWeek)}
            />
          </Row>
          <Row gap="xs">
            <OwnerPicker grid={grid} />
            {status}
          </Row>
          {day && owner && (
            <DayChips days={days} weekday={day.weekday} onChange={setWeekday} />
          )}
        </Column>
      )}
      {owner && !day && (
        <View style={weekMargins}>
          <WeekHead days={days} compact={compact} />
        </View>
      )}
      <View ref={windowRef} collapsable={false} style={styles.window}>
        <ScrollView
          {...page}
          {...scrolling}
          contentContainerStyle={[styles.periods, weekMargins]}
        >
          {!owner && (
            <EmptyState
              icon="calendar-blank-outline"
              title={t(`grid.empty.${view}`)}
              message={t('grid.empty.otherView')}
            />
          )}
          {owner && day && <DayList day={day} cellAt={cellAt} />}
          {owner && !day && (
            <WeekTable days={days} cellAt={cellAt} compact={compact} />
          )}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: space.sm, paddingBottom: space.xs },
  wide: { paddingHorizontal: space.lg },
  narrow: { paddingHorizontal: space.md },
  tight: { paddingHorizontal: space.xs },
  window: { flex: 1 },
  periods: { paddingTop: 4, paddingBottom: space.md },
});
