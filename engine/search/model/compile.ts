import { append, groupBy, unique } from '@chalkweek/contract/collections';
import type { Requirement, School, Slot } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { countWeek, DAYS, encodeTime, NONE, weekOf, type Week } from '../bits';
import { addCohorts, addResource, addRooms, addTeachers } from './resources';
import type { Model, Post, Unit } from './types';

/**
 * Turns a school into numbers. Its posts have no teachers yet. The times of
 * `locked` must be among its fixed slots.
 */
export function compile(school: School, locked: readonly Lesson[] = []): Model {
  const model: Model = {
    school,
    teaching: slotsOfKind(school, 'teaching'),
    resources: [],
    units: [],
    posts: [],
    meetings: [],
    roomChoices: 0,
  };
  const teachers = addTeachers(model.resources, school);
  const rooms = addRooms(model.resources, school);
  const blocks = [
    ...groupBy(school.requirements, row => row.blockId ?? row).values(),
  ];
  const cohorts = addCohorts(model.resources, school, blocks);
  const specialists = teachersBySubject(school);
  const locks = locksByRequirement(locked, rooms);

  blocks.forEach((members, block) => {
    const unit = addUnit(model, members, cohorts[block]);
    for (const requirement of members) {
      const { teacherId, subjectId, roomIds } = requirement;
      addPost(model, {
        index: model.posts.length,
        requirement,
        unit,
        candidates: teacherId
          ? [teachers.get(teacherId)!]
          : (specialists.get(subjectId) ?? []),
        teacher: NONE,
        rooms: roomIds ? unique(roomIds).map(id => rooms.get(id)!) : [],
        locks: locks.get(requirement.id) ?? null,
      });
    }
    for (const post of unit.pools) {
      post.rooms = post.rooms.filter(room => !unit.alwaysUses.includes(room));
    }
    addMeetings(model, unit, members[0].doublesPerWeek ?? 0);
  });
  narrowTimes(model, slotsOfKind(school, 'activity'));
  return model;
}

function slotsOfKind(school: School, kind: Slot['kind']): Week {
  const week = weekOf();
  for (const { weekday, templateId } of school.dayAssignments) {
    if (!school.weekDays.includes(weekday)) continue;
    const { slots } = school.templates.find(({ id }) => id === templateId)!;
    for (const slot of slots) {
      if (slot.kind === kind) week[weekday - 1] |= 1 << slot.index;
    }
  }
  return week;
}

function teachersBySubject(school: School): Map<string, number[]> {
  const teachers = new Map<string, number[]>();
  school.teachers.forEach((teacher, index) => {
    for (const id of new Set(teacher.subjectIds)) append(teachers, id, index);
  });
  return teachers;
}

function locksByRequirement(
  locked: readonly Lesson[],
  rooms: Map<string | undefined, number>,
) {
  const locks = new Map<string, Map<number, number | undefined>>();
  for (const [id, own] of groupBy(locked, lesson => lesson.requirementId)) {
    locks.set(
      id,
      new Map(
        own.map(lesson => [encodeTime(lesson), rooms.get(lesson.roomId)]),
      ),
    );
  }
  return locks;
}

function addUnit(
  model: Model,
  members: Requirement[],
  cohorts: number[],
): Unit {
  const [{ periodsPerWeek, maxPerDay, allowDouble }] = members;
  const resource = addResource(model.resources, 'unit', undefined, {
    maxPerDay: maxPerDay < periodsPerWeek ? maxPerDay : undefined,
    maxRun: allowDouble || maxPerDay === 1 ? undefined : 1,
  });
  const pins = members.flatMap(member => member.fixedSlots ?? []);
  const unit: Unit = {
    resource,
    posts: [],
    pools: [],
    meetings: [],
    periods: periodsPerWeek,
    pins: pins.length > 0 ? weekOf(pins) : null,
    alwaysUses: cohorts.concat(resource),
    alwaysOpen: weekOf(),
    uses: [],
    open: [],
    limited: [],
  };
  for (const cohort of cohorts) model.resources[cohort].load += periodsPerWeek;
  model.units.push(unit);
  return unit;
}

function addPost(model: Model, post: Post): void {
  const { unit, rooms, requirement } = post;
  model.posts.push(post);
  unit.posts.push(post);
  if (rooms.length === 1) unit.alwaysUses.push(rooms[0]);
  if (rooms.length > 1) unit.pools.push(post);
  if (requirement.unavailable) {
    const closed = weekOf(requirement.unavailable);
    const { available } = model.resources[unit.resource];
    for (let day = 0; day < DAYS; day++) available[day] &= ~closed[day];
  }
}

function addMeetings(model: Model, unit: Unit, doubles: number): void {
  for (let i = 0; i < unit.periods - doubles; i++) {
    const meeting = {
      index: model.meetings.length,
      unit,
      length: i < doubles ? 2 : 1,
      starts: [],
      firstRoom: model.roomChoices,
    };
    model.roomChoices += unit.pools.length;
    model.meetings.push(meeting);
    unit.meetings.push(meeting);
  }
}

/** Closes the times at which a unit's resources are away, or fixed to another unit. */
function narrowTimes(model: Model, activity: Week): void {
  const { resources, units, teaching } = model;
  const certainUses = units.map(({ alwaysUses, posts }) =>
    alwaysUses.concat(
      ...posts.map(post =>
        post.candidates.length === 1 ? post.candidates : [],
      ),
    ),
  );
  const pinned = resources.map(() => weekOf());
  units.forEach(({ pins }, unit) => {
    if (!pins) return;
    for (const resource of certainUses[unit]) {
      for (let day = 0; day < DAYS; day++) pinned[resource][day] |= pins[day];
    }
  });
  units.forEach(({ pins, periods, alwaysOpen }, unit) => {
    const uses = certainUses[unit];
    const allPinned = pins !== null && countWeek(pins) >= periods;
    for (let day = 0; day < DAYS; day++) {
      const own = pins ? pins[day] & (teaching[day] | activity[day]) : 0;
      let open = allPinned ? own : own | teaching[day];
      for (let i = 0; i < uses.length; i++) {
        open &=
          resources[uses[i]].available[day] & (own | ~pinned[uses[i]][day]);
      }
      alwaysOpen[day] = open;
    }
  });
}
