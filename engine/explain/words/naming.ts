import { groupBy, unique } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import type { Finding, Mention } from '@chalkweek/contract/report';
import type { Requirement } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '../../names';
import type { SchoolIndex } from '../../schoolIndex';
import { rowsOf } from '../subSchool';

/** A screen shows each mention as a link, so more would be no help. */
const MOST_MENTIONS = 12;

export const periodsInWords = (count: number): string =>
  t('causes.periods', { count });

/** Names rows for one message, and remembers which it has named. */
export class Naming {
  private readonly mentions = new Map<object, Mention>();

  constructor(
    readonly index: SchoolIndex,
    private readonly longestList = 5,
  ) {}

  rows(
    table: 'teachers' | 'classes' | 'rooms' | 'subjects',
    ids: readonly string[],
    joiner?: 'or',
  ): string {
    const rows = rowsOf<{ id: string; name: string }>(this.index[table], ids);
    for (const row of rows)
      this.mentions.set(row, { table, id: row.id, name: row.name });
    return listOf(
      rows.map(row => row.name),
      joiner,
      this.longestList,
    );
  }

  /** "8A Maths and 8B History" */
  lessons(rows: readonly Requirement[]): string {
    const { requirement } = namesOf(this.index);
    const names = [...groupBy(rows, row => requirement(row.id))].flatMap(
      ([lesson, namesakes]) => {
        const differInTeacher = namesakes.some(
          row => row.teacherId !== namesakes[0].teacherId,
        );
        return namesakes.map(row => {
          const name = differInTeacher ? this.withTeacher(row) : lesson;
          this.mentions.set(row, { table: 'requirements', id: row.id, name });
          return name;
        });
      },
    );
    return listOf(unique(names), 'and', this.longestList);
  }

  /** "8A Maths with Ada", which tells it from the class's other Maths. */
  withTeacher({ id, teacherId }: Requirement): string {
    const names = namesOf(this.index);
    const lesson = names.requirement(id);
    return teacherId
      ? t('causes.withTeacher', { lesson, teacher: names.teacher(teacherId) })
      : lesson;
  }

  finding(message: string, requirementIds: string[]): Finding {
    const isLesson = (mention: Mention) =>
      Number(mention.table === 'requirements');
    const mentions = [...this.mentions.values()].sort(
      (a, b) => isLesson(a) - isLesson(b),
    );
    return {
      message,
      requirementIds,
      mentions: mentions.slice(0, MOST_MENTIONS),
    };
  }
}
