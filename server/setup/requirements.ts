import { randomUUID } from 'node:crypto';
import { groupBy, unique } from '@chalkweek/contract/collections';
import { defaultMaxPerDay } from '@chalkweek/contract/defaults';
import { LIMITS } from '@chalkweek/contract/limits';
import type { Requirement, School } from '@chalkweek/contract/school';
import { blockProblems } from '@chalkweek/contract/schoolFile/rowChecks';
import type { RequirementForm } from '@chalkweek/contract/setupForms';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import {
  courseKey,
  indexSchool,
  type SchoolIndex,
  teachingDays,
} from '@chalkweek/engine/schoolIndex';
import { found, invalid, invalidField } from '../http/refusal';
import { upsert } from './rows';

function withDefaults(
  index: SchoolIndex,
  id: string,
  given: Omit<RequirementForm, 'runsWith'>,
): Requirement {
  const allowDouble = Boolean(given.allowDouble || given.doublesPerWeek);
  if (allowDouble && given.maxPerDay === 1) {
    throw invalidField('maxPerDay', t('schoolFile.doubleNeedsTwoADay'));
  }
  const maxPerDay =
    given.maxPerDay ??
    defaultMaxPerDay(
      given.periodsPerWeek,
      teachingDays(index.week),
      allowDouble,
    );
  return { ...given, id, maxPerDay, ...(allowDouble && { allowDouble }) };
}

/** The chosen partners. One from another block brings that block along, and must already agree. */
function partnersOf(
  index: SchoolIndex,
  row: Requirement,
  former: Requirement[],
  ids: string[],
) {
  return unique(
    ids
      .filter(id => id !== row.id)
      .flatMap(id => {
        const partner = index.requirements.get(id);
        if (!partner)
          throw invalidField('runsWith', t('setup.refused.choiceGone'));
        if (former.includes(partner)) return partner;
        const [problem] = blockProblems(
          row,
          partner,
          namesOf(index).requirement(id),
        );
        if (problem)
          throw invalidField(problem.path.join('.'), problem.message);
        return index.blockOf(partner);
      }),
  );
}

/** Adds or replaces a requirement. Those that run together with it take its periods and doubles. */
export function withRequirement(
  school: School,
  id: string,
  { runsWith, ...given }: RequirementForm,
): School {
  const index = indexSchool(school);
  const row = withDefaults(index, id, given);
  const stored = index.requirements.get(id);
  const former = stored
    ? index.blockOf(stored).filter(own => own !== stored)
    : [];
  const partners = new Set(
    runsWith ? partnersOf(index, row, former, runsWith) : former,
  );
  const leftBehind = former.filter(own => !partners.has(own));
  const keptId = leftBehind.length === 0 ? stored?.blockId : undefined;
  if (partners.size > 0) row.blockId = keptId ?? randomUUID();

  const { blockId, periodsPerWeek, maxPerDay, allowDouble, doublesPerWeek } =
    row;
  const shared = {
    blockId,
    periodsPerWeek,
    maxPerDay,
    allowDouble,
    doublesPerWeek,
  };
  const isInStep = (other: Requirement) =>
    other.blockId === blockId &&
    blockProblems(row, other, other.id).length === 0;
  const others = school.requirements.map(other => {
    if (partners.has(other) && !isInStep(other)) return { ...other, ...shared };
    const isLeftAlone = leftBehind.length === 1 && leftBehind[0] === other;
    return isLeftAlone ? { ...other, blockId: undefined } : other;
  });
  return { ...school, requirements: upsert(others, row) };
}

/** A class's requirements as other classes would have them. A subject that one already has is skipped. */
export function copiesOf(
  school: School,
  sourceId: string,
  { classIds, keepTeachers }: { classIds: string[]; keepTeachers: boolean },
): Requirement[] {
  const { classes } = indexSchool(school);
  found(classes.get(sourceId));
  if (!classIds.every(id => classes.has(id)))
    throw invalidField('classIds', t('setup.refused.choiceGone'));
  const originals = school.requirements.filter(row => row.classId === sourceId);
  const limit = LIMITS.requirements;
  if (originals.length * classIds.length > limit)
    throw invalid(t('fields.tooMany', { limit }));
  const taken = new Set(school.requirements.map(courseKey));

  return unique(classIds).flatMap(classId => {
    const wanted = originals.filter(
      ({ subjectId }) => !taken.has(courseKey({ classId, subjectId })),
    );
    return [...groupBy(wanted, row => row.blockId ?? row).values()].flatMap(
      block => {
        const blockId = block.length > 1 ? randomUUID() : undefined;
        return block.map(row => ({
          ...row,
          id: randomUUID(),
          classId,
          blockId,
          teacherId: keepTeachers ? row.teacherId : undefined,
          // One teacher cannot be fixed to two classes at once.
          fixedSlots:
            keepTeachers && row.teacherId ? undefined : row.fixedSlots,
        }));
      },
    );
  });
}
