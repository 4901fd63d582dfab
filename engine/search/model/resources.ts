import type { Requirement, School, Time } from '@chalkweek/contract/school';
import { weekOf } from '../bits';
import type { Resource } from './types';

export const UNLIMITED = 1000;

type Limits = Partial<
  Pick<Resource, 'maxPerWeek' | 'maxPerDay' | 'maxDays' | 'maxRun'>
>;

export function addResource(
  resources: Resource[],
  kind: Resource['kind'],
  unavailable?: Time[],
  limits: Limits = {},
): number {
  const index = resources.length;
  resources.push({
    index,
    kind,
    copies: 1,
    available: weekOf(unavailable).map(mask => ~mask),
    load: 0,
    maxPerWeek: limits.maxPerWeek ?? UNLIMITED,
    maxPerDay: limits.maxPerDay ?? UNLIMITED,
    maxDays: limits.maxDays ?? UNLIMITED,
    maxRun: limits.maxRun ?? UNLIMITED,
  });
  return index;
}

export const addTeachers = (resources: Resource[], school: School) =>
  new Map(
    school.teachers.map(teacher => [
      teacher.id,
      addResource(resources, 'teacher', teacher.unavailable, {
        maxPerWeek: teacher.maxPeriodsPerWeek,
        maxPerDay: teacher.maxPeriodsPerDay,
        maxDays: teacher.maxDaysPerWeek,
        maxRun: teacher.maxConsecutive,
      }),
    ]),
  );

export const addRooms = (resources: Resource[], school: School) =>
  new Map(
    school.rooms.map(room => [
      room.id,
      addResource(resources, 'room', room.unavailable),
    ]),
  );

/**
 * Classes with the same lessons and availability always have the same week, so
 * they share one resource. Returns the cohorts that each block occupies.
 */
export function addCohorts(
  resources: Resource[],
  school: School,
  blocks: Requirement[][],
): number[][] {
  const classes = new Map(
    school.classes.map(group => [group.id, { group, blocks: [] as number[] }]),
  );
  blocks.forEach((members, block) => {
    for (const { classId } of members) {
      const { group } = classes.get(classId)!;
      for (const id of group.isCombination
        ? group.linkedClassIds!
        : [classId]) {
        const attended = classes.get(id)!.blocks;
        if (attended.at(-1) !== block) attended.push(block);
      }
    }
  });

  const cohorts = new Map<string, number>();
  const occupied = blocks.map((): number[] => []);
  for (const { group, blocks: attended } of classes.values()) {
    if (attended.length === 0) continue;
    const key = `${attended} ${weekOf(group.unavailable)}`;
    const twin = cohorts.get(key);
    if (twin !== undefined) {
      resources[twin].copies++;
      continue;
    }
    const cohort = addResource(resources, 'cohort', group.unavailable);
    cohorts.set(key, cohort);
    for (const block of attended) occupied[block].push(cohort);
  }
  return occupied;
}
