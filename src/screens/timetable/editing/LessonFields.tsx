import type { Edit } from '@chalkweek/contract/api/edits';
import type { Lesson } from '@chalkweek/contract/timetable';
import { amended, withTeacher } from '@chalkweek/engine/edit/amend';
import { refusalOf } from '@chalkweek/engine/edit/judge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/choices';
import { Field } from '../../../components/fields/Field';
import { Opener } from '../../../components/fields/Input';
import { OptionSheet } from '../../../components/fields/OptionSheet';
import { colours, tones } from '../../../theme/tokens';
import { sortNaturally } from '../../../utils/names';
import type { Grid } from '../useGrid';
import type { Editor } from './useEditor';

interface Candidate {
  id: string;
  name: string;
  edit: Edit;
  /** Why it is an odd choice. Such a one is judged only if it is picked. */
  oddity?: string;
}

interface ChoiceProps {
  grid: Grid;
  editor: Editor;
  label: string;
  currentId?: string;
  candidates: Candidate[];
  doneMessage: (name: string) => string;
}

/** A picker that says of each choice whether it would work. Those that would come first. */
function Choice({
  grid,
  editor,
  label,
  currentId,
  candidates,
  doneMessage,
}: ChoiceProps) {
  const { t } = useTranslation();
  const [options, setOptions] = useState<Option<string>[]>();
  const [error, setError] = useState<string>();

  function judge({ id, edit, oddity }: Candidate) {
    if (id === currentId) {
      return {
        rank: 0,
        detail: t('grid.lesson.current'),
        colour: colours.primary,
      };
    }
    if (oddity) {
      return { rank: 3, detail: oddity, colour: colours.border };
    }
    const refusal = refusalOf(grid.timetable, edit);
    return refusal
      ? { rank: 2, detail: refusal, colour: tones.danger.ink }
      : { rank: 1, detail: t('grid.lesson.fits'), colour: tones.success.ink };
  }

  const open = () =>
    setOptions(
      sortNaturally(candidates, ({ name }) => name)
        .map(own => ({ value: own.id, label: own.name, ...judge(own) }))
        .sort((a, b) => a.rank - b.rank),
    );

  function pick(id: string) {
    const picked = candidates.find(own => own.id === id && id !== currentId);
    setOptions(undefined);
    setError(picked && editor.attempt(picked.edit, doneMessage(picked.name)));
  }

  return (
    <Field label={label} error={error}>
      <Opener
        label={label}
        error={error}
        icon="chevron-down"
        text={candidates.find(({ id }) => id === currentId)?.name}
        onPress={open}
      />
      {options && (
        <OptionSheet
          presorted
          title={label}
          options={options}
          isChosen={id => id === currentId}
          onPick={pick}
          onClose={() => setOptions(undefined)}
        />
      )}
    </Field>
  );
}

interface Props extends Pick<ChoiceProps, 'grid' | 'editor'> {
  /** One requirement's lessons in the held piece. */
  lessons: Lesson[];
  isPlaced: boolean;
}

export function LessonFields({ lessons, isPlaced, ...shared }: Props) {
  const { t } = useTranslation();
  const { index, names, timetable } = shared.grid;
  const [{ requirementId, teacherId, roomId }] = lessons;
  const requirement = index.requirements.get(requirementId);
  if (!requirement) {
    return null;
  }
  const lesson = names.requirement(requirementId);
  const { subjectId, roomIds = [] } = requirement;
  const otherSubject = t('grid.lesson.otherSubject', {
    subject: names.subject(subjectId),
  });
  const named = new Set(
    index.school.requirements
      .filter(row => row.subjectId === subjectId)
      .map(row => row.teacherId),
  );
  const teachers = index.school.teachers.map(teacher => ({
    id: teacher.id,
    name: teacher.name,
    edit: withTeacher(timetable, requirement, teacher),
    oddity:
      named.has(teacher.id) || teacher.subjectIds?.includes(subjectId)
        ? undefined
        : otherSubject,
  }));
  const rooms = (roomIds.length > 0 ? roomIds : [undefined]).map(id => ({
    id: id ?? '',
    name: id ? names.room(id) : t('grid.lesson.noRoom'),
    edit: amended(lessons, { roomId: id }),
  }));

  return (
    <>
      <Choice
        {...shared}
        label={t('grid.views.teacher')}
        currentId={teacherId}
        candidates={teachers}
        doneMessage={teacher => t('grid.done.teacher', { teacher, lesson })}
      />
      {isPlaced && (roomIds.length > 0 || roomId !== undefined) && (
        <Choice
          {...shared}
          label={t('grid.views.room')}
          currentId={roomId}
          candidates={rooms}
          doneMessage={room => t('grid.done.room', { room, lesson })}
        />
      )}
    </>
  );
}
