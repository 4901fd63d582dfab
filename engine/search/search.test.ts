import { expect, test } from 'vitest';
import { requirement, school, teacher } from '../test/builders';
import { FirstSearch } from './attempt';
import { beginSearch, returnTo } from './search';

test('a search takes over a layout that has other teachers', () => {
  const unstaffed = school({
    teachers: ['Ada', 'Ben'].map(name =>
      teacher(name, { subjectIds: ['maths'] }),
    ),
    requirements: [
      requirement('q', { teacherId: undefined, periodsPerWeek: 4 }),
    ],
  });
  const [withAda, withBen] = ['ada', 'ben'].map(teacherId => {
    const search = beginSearch(unstaffed, 1, [
      { requirementId: 'q', weekday: 1, slotIndex: 0, teacherId },
    ]);
    new FirstSearch(search).run(() => false);
    return search;
  });
  expect(withAda.board.busy).not.toEqual(withBen.board.busy);
  returnTo(withAda, withBen.board.save());
  expect(withAda.board.busy).toEqual(withBen.board.busy);
});
