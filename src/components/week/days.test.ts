import { week } from '@chalkweek/engine/test/builders';
import { daysOf, rowsOf } from './days';

test('teaching periods line up across days with different clocks', () => {
  const days = daysOf({ ...week('atbt', 'ttbt'), weekDays: [3, 1, 2] });
  const drawn = rowsOf(days).map(row =>
    row.map(slot => slot?.kind[0] ?? '.').join(''),
  );
  expect(drawn).toEqual(['a..', 'tt.', 'b..', 'tt.', '.b.', '.t.']);
});
