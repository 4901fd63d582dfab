import type { GenerationReport } from '@chalkweek/contract/api/versions';
import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { type Names, namesOf } from '@chalkweek/engine/names';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { useMemo } from 'react';
import { Card } from '../../../components/Card';
import { FirstFew } from '../../../components/lists/FirstFew';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { colours } from '../../../theme/tokens';

type Move = NonNullable<GenerationReport['moved']>[number];

/** "Monday P2 → Friday P4 · Ada Okafor" */
function describeMove(names: Names, lesson: Lesson, { from, to }: Move) {
  if (!from || !to) {
    const time = names.slot(lesson);
    return t(to ? 'generate.moved.added' : 'generate.moved.removed', { time });
  }
  const roomOf = ({ roomId }: Lesson) =>
    roomId ? names.room(roomId) : t('generate.moved.noRoom');
  return [
    [names.slot(from), names.slot(to)],
    [names.teacher(from.teacherId), names.teacher(to.teacherId)],
    ...(from.roomId === to.roomId ? [] : [[roomOf(from), roomOf(to)]]),
  ]
    .map(([was, now]) =>
      was === now ? now : t('generate.change.fromTo', { from: was, to: now }),
    )
    .join(' · ');
}

export function MovedLessons({
  school,
  moved,
}: {
  school: School;
  moved: Move[];
}) {
  const index = useMemo(() => indexSchool(school), [school]);
  const names = namesOf(index);
  const colourOf = ({ requirementId }: Lesson) =>
    index.subjects.get(index.requirements.get(requirementId)?.subjectId ?? '')
      ?.colour;
  return (
    <Card title={t('generate.moved.title', { count: moved.length })}>
      <FirstFew items={moved} few={10}>
        {move => {
          const lesson = move.to ?? move.from;
          return (
            lesson && (
              <ListRow
                flat
                accent={colourOf(lesson) ?? colours.outline}
                title={names.requirement(lesson.requirementId)}
                subtitle={describeMove(names, lesson, move)}
              />
            )
          );
        }}
      </FirstFew>
      <Text variant="caption" muted>
        {t(moved.length > 0 ? 'generate.moved.rest' : 'generate.moved.none')}
      </Text>
    </Card>
  );
}
