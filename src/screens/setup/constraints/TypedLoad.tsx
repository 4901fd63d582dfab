import type { RequirementForm } from '@chalkweek/contract/setupForms';
import { requirementsByClass } from '@chalkweek/engine/classLoad';
import type { SchoolIndex } from '@chalkweek/engine/schoolIndex';
import { useMemo } from 'react';
import { ClassLoad } from './ClassLoad';

interface Props {
  setup: SchoolIndex;
  typed: RequirementForm;
  /** The stored rows whose periods the typed ones stand for: its own and its block's. */
  replacedIds: (string | undefined)[];
}

/** The class's periods against its slots, as they would be with the form saved. */
export function TypedLoad({ setup, typed, replacedIds }: Props) {
  const byClass = useMemo(() => requirementsByClass(setup), [setup]);
  const group = setup.classes.get(typed.classId);
  if (!group) {
    return null;
  }
  const others = (byClass.get(group.id) ?? []).filter(
    ({ id }) => !replacedIds.includes(id),
  );
  const row = {
    ...typed,
    id: '',
    maxPerDay: 1,
    periodsPerWeek: typed.periodsPerWeek || 0,
  };
  return <ClassLoad setup={setup} group={group} rows={[...others, row]} />;
}
