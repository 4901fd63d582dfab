import { weekdayName } from '@chalkweek/contract/phrases';
import type { Time } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type { SchoolIndex } from './schoolIndex';

export type Names = ReturnType<typeof namesOf>;

/** What messages call a school's rows and times. */
export function namesOf(index: SchoolIndex) {
  const names = {
    teacher: (id: string): string =>
      index.teachers.get(id)?.name ?? t('rules.removed.teacher'),
    room: (id: string): string =>
      index.rooms.get(id)?.name ?? t('rules.removed.room'),
    class: (id: string): string =>
      index.classes.get(id)?.name ?? t('rules.removed.class'),
    subject: (id: string): string =>
      index.subjects.get(id)?.name ?? t('rules.removed.subject'),
    subjectOf: (requirementId: string): string =>
      names.subject(index.requirements.get(requirementId)?.subjectId ?? ''),

    /** "8B Mathematics" */
    requirement(id: string): string {
      const requirement = index.requirements.get(id);
      if (!requirement) return t('rules.removed.requirement');
      return t('rules.course', {
        class: names.class(requirement.classId),
        subject: names.subject(requirement.subjectId),
      });
    },

    /** "Tuesday, P3, 09:30–10:15" */
    time(time: Time): string {
      const day = weekdayName(time.weekday);
      const slot = index.slotAt(time);
      if (!slot)
        return t('rules.lostTime', { day, number: time.slotIndex + 1 });
      const { label, start, end } = slot;
      return t('rules.time', { day, label, start, end });
    },

    /** "Tuesday P3" */
    slot(time: Time): string {
      const label = index.slotAt(time)?.label;
      if (!label) return names.time(time);
      return t('rules.slot', { day: weekdayName(time.weekday), label });
    },
  };
  return names;
}
