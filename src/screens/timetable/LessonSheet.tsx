import { groupBy } from '@chalkweek/contract/collections';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/choices';
import { Row } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import { VIEWS } from '../../components/week/views';
import type { Grid } from './useGrid';

const ICONS = {
  class: 'account-group-outline',
  teacher: 'human-male-board',
  room: 'door',
} as const;

interface Props {
  grid: Grid;
  title: string;
  subtitle?: string;
  lessons: Lesson[];
  /** What can be changed about one requirement's lessons. */
  renderFields?: (lessons: Lesson[]) => ReactNode;
  onClose: () => void;
}

/** Lessons in full, each with a way to its class's, teacher's and room's week. */
export function LessonSheet({ grid, lessons, renderFields, ...sheet }: Props) {
  const { t } = useTranslation();
  const { index, names } = grid;

  function renderWeeks(lesson: Lesson) {
    const classId = index.requirements.get(lesson.requirementId)?.classId;
    const owners = {
      class: index.classes.get(classId ?? ''),
      teacher: index.teachers.get(lesson.teacherId),
      room: index.rooms.get(lesson.roomId ?? ''),
    };
    return VIEWS.map(view => {
      const name = owners[view]?.name;
      return name ? (
        <Chip
          key={view}
          icon={ICONS[view]}
          label={name}
          aria-label={t('grid.lesson.weekOf', { name })}
          onPress={() => {
            sheet.onClose();
            grid.follow(lesson, view);
          }}
        />
      ) : null;
    });
  }

  return (
    <Sheet {...sheet}>
      {[...groupBy(lessons, lesson => lesson.requirementId)].map(
        ([id, own]) => (
          <Card key={id} title={names.requirement(id)}>
            {renderFields?.(own)}
            <Row wrap gap="xs">
              {renderWeeks(own[0])}
            </Row>
          </Card>
        ),
      )}
    </Sheet>
  );
}
