import type { Version } from '@chalkweek/contract/api/versions';
import type { Time } from '@chalkweek/contract/school';
import { useState } from 'react';
import { LessonSheet } from './LessonSheet';
import { useGrid } from './useGrid';
import { WeekPane } from './WeekPane';

export function ReadOnlyGrid({ version }: { version: Version }) {
  const grid = useGrid(version);
  const [opened, open] = useState<Time>();
  const cellAt = (time: Time) => ({
    ...grid.cellAt(time),
    press:
      grid.shownAt(time).length > 0 ? { onPress: () => open(time) } : undefined,
  });
  return (
    <>
      <WeekPane grid={grid} cellAt={cellAt} />
      {opened && (
        <LessonSheet
          grid={grid}
          title={grid.names.time(opened)}
          lessons={grid.shownAt(opened)}
          onClose={() => open(undefined)}
        />
      )}
    </>
  );
}
