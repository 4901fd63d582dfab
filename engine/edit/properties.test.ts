import { expect, test } from 'vitest';
import { indexSchool } from '../schoolIndex';
import { plantedTimetable } from '../test/plantedSchool';
import { seededRandom } from '../test/random';
import { validate } from '../validate';
import { lessonsAfter, matchEdit, reversed } from './apply';
import { bestChain } from './chain';
import { dropsOf } from './drops';
import { editOf } from './moves';
import { pieceOf } from './pieces';
import { classIdsIn, indexTimetable } from './timetable';

test.each([1, 2, 3])(
  'verdicts, chains and undo agree with a check of the whole school: seed %i',
  seed => {
    const random = seededRandom(seed);
    const planted = plantedTimetable(seed, 4);
    const { school } = planted;
    const index = indexSchool(school);
    const seen = { allowed: 0, refused: 0, chains: 0 };
    let { lessons } = planted;

    for (let round = 0; round < 6; round++) {
      const timetable = indexTimetable(index, lessons);
      const { penalty } = validate(school, lessons).score;
      const held = random.pick(lessons);
      const shown =
        round % 2
          ? timetable.of('teachers', held.teacherId)
          : timetable.of('classes', classIdsIn(index, held)[0]);
      const drops = [
        ...dropsOf(timetable, pieceOf(timetable, held), shown).values(),
      ];
      const allowed = drops.filter(drop => 'edit' in drop);
      const refused = drops.filter(drop => 'reason' in drop);
      const chains = random
        .some(refused, 8)
        .flatMap(({ moves }) => bestChain(timetable, moves[0]) ?? []);
      seen.allowed += allowed.length;
      seen.refused += refused.length;
      seen.chains += chains.length;

      for (const { moves } of refused) {
        const after = lessonsAfter(lessons, editOf(timetable, moves));
        expect(validate(school, after).violations).not.toEqual([]);
      }
      const before = lessons;
      for (const { edit, change } of random.shuffled([...allowed, ...chains])) {
        lessons = lessonsAfter(before, edit);
        expect(validate(school, lessons)).toMatchObject({
          violations: [],
          score: { penalty: penalty + change },
        });
        const undone = lessonsAfter(
          lessons,
          matchEdit({ school, lessons }, reversed(edit))!,
        );
        expect(undone.filter(lesson => before.includes(lesson))).toHaveLength(
          before.length,
        );
      }
    }
    expect(Object.values(seen)).not.toContain(0);
  },
);
