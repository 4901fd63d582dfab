import type { LessonDetails } from '@chalkweek/contract/api/cover';
import type { Timings } from '@chalkweek/contract/api/leave';
import { byId } from '@chalkweek/contract/collections';
import type { Requirement, School, Subject } from '@chalkweek/contract/school';
import { weekOf } from '@chalkweek/engine/schoolIndex';
import { inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { type lessons, versions } from '../versions/tables';

interface Course {
  classId: string;
  className: string;
  subject: Subject;
}

/** The names and times that a version was published with. */
interface PublishedSetup extends Timings {
  id: string;
  /** By requirement id. */
  courses: Map<string, Course>;
  roomNames: Map<string, string>;
}

export interface PublishedLesson {
  id: string;
  weekday: number;
  teacherId: string;
  classId: string;
  subjectId: string;
  roomId: string | null;
  details: LessonDetails;
}

type Outline = Omit<School, 'teachers' | 'requirements'> & {
  requirements: Pick<Requirement, 'id' | 'classId' | 'subjectId'>[];
};

/** A snapshot without its bulk, which is when teachers and requirements are unavailable. */
const outline = sql<Outline | null>`
  (${versions.snapshot} - 'teachers' - 'requirements') || jsonb_build_object('requirements', (
    select coalesce(jsonb_agg(course), '[]')
    from jsonb_to_recordset(${versions.snapshot} -> 'requirements')
      as course (id text, "classId" text, "subjectId" text)))`;

function essentialsOf(snapshot: Outline) {
  const classes = byId(snapshot.classes);
  const subjects = byId(snapshot.subjects);
  return {
    days: weekOf(snapshot),
    courses: new Map(
      snapshot.requirements.map(({ id, classId, subjectId }) => [
        id,
        {
          classId,
          className: found(classes.get(classId)).name,
          subject: found(subjects.get(subjectId)),
        },
      ]),
    ),
    roomNames: new Map(snapshot.rooms.map(({ id, name }) => [id, name])),
  };
}

/** In the order in which they take over. */
export async function readSetups(
  db: Queryable,
  versionIds: string[],
): Promise<PublishedSetup[]> {
  const { id, startDate } = versions;
  const rows = await db
    .select({ id, startDate, snapshot: outline })
    .from(versions)
    .where(inArray(id, versionIds))
    .orderBy(startDate);
  return rows.map(row => ({
    id: row.id,
    startDate: found(row.startDate),
    ...essentialsOf(found(row.snapshot)),
  }));
}

/** Some of a version's lessons, in the order of the day. */
export function describeLessons(
  setup: PublishedSetup,
  rows: (typeof lessons.$inferSelect)[] = [],
): PublishedLesson[] {
  const slotsOn = new Map(setup.days.map(day => [day.weekday, day.slots]));
  return rows
    .toSorted((a, b) => a.slotIndex - b.slotIndex)
    .map(({ id, weekday, slotIndex, teacherId, roomId, requirementId }) => {
      const { classId, className, subject } = found(
        setup.courses.get(requirementId),
      );
      const details = {
        slot: found(slotsOn.get(weekday)?.[slotIndex]),
        className,
        subjectName: subject.name,
        subjectCode: subject.code,
        colour: subject.colour,
        roomName: roomId && found(setup.roomNames.get(roomId)),
      };
      const subjectId = subject.id;
      return { id, weekday, teacherId, classId, subjectId, roomId, details };
    });
}
