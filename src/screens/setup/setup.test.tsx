import { getSetup, resources } from '@chalkweek/contract/api/setup';
import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryApi } from '../../../dev/app/memoryApi';
import { renderPart, wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { TeacherAvailability } from './times/TeacherAvailability';
import { dayPlanSchema, fillDay, USUAL_DAY } from './timings/dayPlan';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

const EARLIER = '2026-01-05T08:00:00.000Z';
const LATER = '2026-01-05T09:00:00.000Z';

test('a day is filled from its start, period length and breaks', () => {
  const slots = fillDay({ ...USUAL_DAY, periods: 3 });
  expect(
    slots.map(({ label, start, end }) => `${label} ${start} ${end}`),
  ).toEqual([
    'P1 08:30 09:15',
    'P2 09:15 10:00',
    'Break 10:00 10:20',
    'P3 10:20 11:05',
  ]);
  expect(
    dayPlanSchema.safeParse({ ...USUAL_DAY, start: '22:00' }).success,
  ).toBe(false);
});

const room = { id: 'lab', name: 'Laboratory', updatedAt: EARLIER };
const setupWith = rooms => ({
  weekDays: [],
  templates: [],
  dayAssignments: [],
  subjects: [],
  classes: [],
  teachers: [],
  requirements: [],
  rooms,
});

test('a form outlives a row that a colleague deletes, and can add it back', async () => {
  const { create, update } = resources.rooms;
  const api = createMemoryApi();
  api.answer(getSetup, () => setupWith([room]));
  await renderApp({ api, path: '/rooms?edit=lab' });
  await userEvent.paste(await screen.findByLabelText('Name'), 'Lab 2');

  api.answer(getSetup, () => setupWith([]));
  api.refuse(update, 404);
  await wait(16_000);
  await press('Save');
  expect(await screen.findByText(/Someone else has deleted/)).toBeOnTheScreen();
  expect(api.callsTo(create)).toEqual([]);

  await press('Save');
  expect(api.callsTo(create)).toMatchObject([{ body: { name: 'Lab 2' } }]);
});

test("a stale edit shows the server's row, and the next save is made on that", async () => {
  const { update } = resources.rooms;
  const api = createMemoryApi();
  api.answer(getSetup, () => setupWith([room]));
  api.refuse(update, 409, {
    reason: 'Stale',
    current: { ...room, name: 'Lab 1', updatedAt: LATER },
  });
  await renderApp({ api, path: '/rooms?edit=lab' });
  await press('Save');
  expect(await screen.findByDisplayValue('Lab 1')).toBeOnTheScreen();
  expect(screen.getByText(/Someone else changed this first/)).toBeOnTheScreen();
  await press('Save');
  expect(api.callsTo(update).map(({ body }) => body.updatedAt)).toEqual([
    EARLIER,
    LATER,
  ]);
});

describe("a teacher's unavailable times", () => {
  const { update } = resources.teachers;
  const slots = fillDay(USUAL_DAY).map((slot, index) => ({ ...slot, index }));
  const grid = (
    <TeacherAvailability
      teacher={{
        id: 't1',
        name: 'Ada',
        maxPeriodsPerWeek: 20,
        updatedAt: EARLIER,
      }}
      week={[{ weekday: 1, slots }]}
    />
  );

  test('taps made during a slow save show at once and go in the next', async () => {
    const api = await renderPart(grid);
    api.answer(update, () => ({ id: 't1', updatedAt: LATER }));
    api.slow(update, 5_000);
    await press('Monday P1', 'checkbox');
    await press('Monday P2', 'checkbox');
    await press('Monday P3', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Monday P3' })).toBeChecked();
    await wait(10_000);
    expect(
      api
        .callsTo(update)
        .map(({ body }) => [body.updatedAt, body.unavailable.length]),
    ).toEqual([
      [EARLIER, 1],
      [LATER, 3],
    ]);
  });

  test('a tap that is not saved is taken back', async () => {
    const api = await renderPart(grid);
    api.refuse(update, 'unreachable');
    await press('Monday P1', 'checkbox');
    await wait();
    expect(
      screen.getByRole('checkbox', { name: 'Monday P1' }),
    ).not.toBeChecked();
  });
});
