import type { Overview } from '@chalkweek/contract/api/overview';
import { formatDate } from '@chalkweek/contract/calendar';
import { t } from '@chalkweek/contract/words';
import { Tiles } from '../../components/layout';
import { KpiTile } from '../../components/tiles';
import { useIsWide } from '../../hooks/useIsWide';
import { linkTo } from '../../navigation/linkTo';
import type { ScreenTarget } from '../../navigation/routes';

export const percentText = (value: number | null) =>
  value === null
    ? t('dashboard.figures.unknown')
    : t('dashboard.figures.percent', { value });

function timetableTile({ published, draft, today }: Overview) {
  if (published) {
    const { number, startDate } = published;
    return {
      tone: 'success',
      value: t('versions.statuses.published'),
      label:
        startDate > today
          ? t('dashboard.figures.starts', {
              number,
              date: formatDate(startDate),
            })
          : t('dashboard.figures.version', { number }),
    } as const;
  }
  return {
    tone: 'neutral',
    value: t(
      draft ? 'versions.statuses.draft' : 'dashboard.figures.noTimetable',
    ),
    label: draft
      ? t('dashboard.figures.version', { number: draft.number })
      : t('dashboard.figures.timetable'),
  } as const;
}

interface Props {
  overview: Overview;
  /** Without the links to a school admin's screens. */
  readOnly?: boolean;
}

export function KeyFigures({ overview, readOnly }: Props) {
  const { today, uncovered, firstUncoveredDate, published, draft } = overview;
  const current = published ?? draft;
  const opens = (...target: ScreenTarget) => !readOnly && linkTo(...target);
  return (
    <Tiles columns={useIsWide() ? 4 : 2}>
      <KpiTile
        icon="account-off-outline"
        tone="info"
        label={t('dashboard.figures.onLeave')}
        value={overview.onLeaveToday}
        {...opens('Cover', { date: today })}
      />
      <KpiTile
        icon="account-switch-outline"
        tone="warning"
        label={t('dashboard.figures.uncovered')}
        value={uncovered}
        {...opens('Cover', { date: firstUncoveredDate ?? today })}
      />
      <KpiTile
        icon="gauge"
        label={t('dashboard.figures.utilisation')}
        value={percentText(overview.utilisation)}
        {...opens('Teachers')}
      />
      <KpiTile
        icon="calendar-month-outline"
        {...timetableTile(overview)}
        {...(current
          ? opens('Grid', { versionId: current.id })
          : opens('Generate'))}
      />
    </Tiles>
  );
}
