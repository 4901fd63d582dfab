import type { SheetColumn } from '@chalkweek/contract/api/sheet';
import { append, groupBy, unique } from '@chalkweek/contract/collections';
import {
  codeFor,
  SUBJECT_COLOURS,
  USUAL_WEEKLY_LOAD,
} from '@chalkweek/contract/defaults';
import { LIMITS } from '@chalkweek/contract/limits';
import type { School, Teacher } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type { Complain } from '../problems';
import type { SheetRow } from '../read/row';
import { nameKey, Register } from './register';

/** A row of the sheet, with ids for its names. */
export interface Wish extends SheetRow {
  classId: string;
  subjectId: string;
  teacherId?: string;
  roomIds?: string[];
}

/** Turns a sheet's names into ids, and adds to the school whatever is named but not there. */
export function directoryOf(school: School) {
  const registers = {
    classes: new Register(school.classes, named => ({ ...named, stage: '' })),
    subjects: new Register(school.subjects, named => ({
      ...named,
      code: codeFor(named.name),
      colour: SUBJECT_COLOURS[school.subjects.length % SUBJECT_COLOURS.length],
    })),
    teachers: new Register(school.teachers, named => ({
      ...named,
      maxPeriodsPerWeek: USUAL_WEEKLY_LOAD,
    })),
    rooms: new Register(school.rooms, named => named),
  };
  const byEmail = groupBy(school.teachers, row => row.email?.toLowerCase());
  /** The row that first gave each teacher an address. */
  const addressed = new Map<Teacher, number>();

  function lookUp<List extends keyof typeof registers>(
    list: List,
    name: string,
    column: SheetColumn,
    complain: Complain,
  ): School[List][number] | undefined {
    if (name.length > LIMITS.nameLength)
      return complain(
        column,
        t('fields.tooLong', { limit: LIMITS.nameLength }),
      );
    const limit: number = LIMITS[list];
    if (school[list].length >= limit && !registers[list].has(name))
      return complain(column, t('sheet.cell.listFull', { limit }));
    return (
      registers[list].findOrAdd(name) ??
      complain(column, t('sheet.cell.ambiguous', { name }))
    );
  }

  function teacherOf(
    { row, teacher: name, email }: SheetRow,
    complain: Complain,
  ) {
    const holders = email && byEmail.get(email);
    if (holders) {
      const holder = holders.find(own =>
        name ? nameKey(own.name) === nameKey(name) : holders.length === 1,
      );
      return (
        holder ??
        complain('email', t('sheet.cell.emailTaken', { name: holders[0].name }))
      );
    }
    if (!name)
      return email ? complain('email', t('sheet.cell.emailAlone')) : undefined;

    const teacher = lookUp('teachers', name, 'teacher', complain);
    if (!teacher || !email) return teacher;
    // Another address would end their sign-in, which no slip in a sheet should do.
    if (teacher.email)
      return complain(
        'email',
        t('sheet.cell.emailDiffers', { name, email: teacher.email }),
      );
    teacher.email = email;
    append(byEmail, email, teacher);
    addressed.set(teacher, row);
    return teacher;
  }

  const splitUnlessKnown = (text: string, separator: RegExp) =>
    registers.rooms.has(text) ? [text] : text.split(separator).filter(Boolean);

  function roomIdsOf({ rooms = '' }: SheetRow, complain: Complain) {
    const ids = splitUnlessKnown(rooms, / ?[;|] ?/)
      .flatMap(piece => splitUnlessKnown(piece, / ?, ?/))
      .flatMap(name => lookUp('rooms', name, 'rooms', complain)?.id ?? []);
    return ids.length > 0 ? unique(ids) : undefined;
  }

  function wishOf(row: SheetRow, complain: Complain): Wish | undefined {
    const classId = lookUp('classes', row.class, 'class', complain)?.id;
    const subjectId = lookUp('subjects', row.subject, 'subject', complain)?.id;
    const teacherId = teacherOf(row, complain)?.id;
    const roomIds = roomIdsOf(row, complain);
    return classId && subjectId
      ? { ...row, classId, subjectId, teacherId, roomIds }
      : undefined;
  }

  return { registers, addressed, wishOf };
}
