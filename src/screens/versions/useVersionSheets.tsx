import type { VersionSummary } from '@chalkweek/contract/api/versions';
import { type ComponentType, useState } from 'react';
import { PublishSheet } from './PublishSheet';
import type { VersionSheetProps, WeekOnShow } from './types';
import { VersionMenu } from './VersionMenu';

interface Opened {
  Sheet: ComponentType<VersionSheetProps>;
  version: VersionSummary;
}

/** What can be done with a version, for the list and the grid. Render `sheet`. */
export function useVersionSheets(week?: WeekOnShow) {
  const [opened, setOpened] = useState<Opened>();
  return {
    sheet: opened && (
      <opened.Sheet
        version={opened.version}
        week={week}
        onClose={() => setOpened(undefined)}
      />
    ),
    openMenu: (version: VersionSummary) =>
      setOpened({ Sheet: VersionMenu, version }),
    openPublish: (version: VersionSummary) =>
      setOpened({ Sheet: PublishSheet, version }),
  };
}
