import type { VersionSummary } from '@chalkweek/contract/api/versions';
import type { ScreenParams } from '../../navigation/routes';

export type WeekOnShow = Pick<ScreenParams['Grid'], 'view' | 'id'>;

export interface VersionSheetProps {
  version: VersionSummary;
  /** What the grid behind the sheet shows, which Print offers first. */
  week?: WeekOnShow;
  onClose: () => void;
}
