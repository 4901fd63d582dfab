import { getSetup } from '@chalkweek/contract/api/setup';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { validate } from '@chalkweek/engine/validate';
import { seriousFaults } from './support/accessibility';
import { DESKTOP, expect, PHONE, test } from './support/fixtures';
import { setupSteps } from './support/setup';

test('acceptance 01: a slot that ends before it starts shows an error, and nothing is saved', async ({
  stack,
  openAs,
}) => {
  const { admin, params } = await stack.make.emptySchool();
  const page = await openAs(admin, '/timings');
  const { box, press } = setupSteps(page);
  await press('Add template');
  await box('Name').fill('Standard day');
  await press('Add slot');
  await box('End of slot 1').fill('08:00');
  await press('Save');

  await expect(page.getByText('P1 must end after it starts.')).toBeVisible();
  await expect(box('Name')).toHaveValue('Standard day');
  expect((await admin.call(getSetup, { params })).templates).toEqual([]);
  expect(await seriousFaults(page)).toEqual([]);
});

test('acceptance 02: with 8 slots from Monday to Thursday and 5 on Friday, the grid shows Friday’s own times', async ({
  stack,
  openAs,
}) => {
  const { admin, params } = await stack.make.emptySchool();
  const page = await openAs(admin, '/timings');
  const { addTemplate } = setupSteps(page);
  await addTemplate('Standard day', { periods: 7, minutes: 45 });
  await addTemplate('Friday short', { periods: 4, minutes: 35 }, 'Friday');
  const { templates } = await admin.call(getSetup, { params });
  expect(templates.map(({ slots }) => slots.length)).toEqual([8, 5]);

  await page.getByRole('link', { name: 'Timetable', exact: true }).click();
  await expect(page.getByLabel('Thursday, P1, 08:30–09:15')).toBeVisible();
  await expect(page.getByLabel('Friday, P4')).toContainText('10:35–11:10');
  await expect(page.getByLabel('Friday, P5')).toHaveCount(0);
});

const COURSES = [
  { subject: 'Mathematics', teacher: 'Ada Okafor' },
  { subject: 'English', teacher: 'Ben Larsen' },
  { subject: 'Science', teacher: 'Chen Wei' },
];

for (const [device, viewport] of Object.entries({
  phone: PHONE,
  desktop: DESKTOP,
})) {
  test(`acceptance 04: an empty school is set up on a ${device} and runs to a draft with no clashes`, async ({
    stack,
    openAs,
  }) => {
    const { admin, params } = await stack.make.emptySchool();
    const page = await openAs(admin, '/timings');
    await page.setViewportSize(viewport);
    const { addEach, addTemplate, box, pick, pickMany, press, save } =
      setupSteps(page);
    async function named(name: string) {
      await box('Name').fill(name);
      return name;
    }

    await addTemplate('Standard day', { periods: 5, minutes: 50 });
    await page.getByRole('link', { name: 'Go on' }).click();
    await addEach('Add subject', COURSES, ({ subject }) => named(subject));
    await page.getByRole('link', { name: 'Go on' }).click();
    await addEach('Add class', ['10A', '9A'], named);
    await page.getByRole('link', { name: 'Go on' }).click();
    await addEach('Add teacher', COURSES, async ({ subject, teacher }) => {
      await pickMany('Subjects taught', subject);
      return named(teacher);
    });

    await page.getByRole('link', { name: 'Go on' }).click();
    const classes = page.getByRole('button', { name: /0 requirements/ });
    await expect(classes).toContainText(['9A', '10A']);
    await classes.first().click();
    await addEach('Add requirement', COURSES, async ({ subject, teacher }) => {
      await pick('Subject', subject);
      await pick('Teacher', teacher);
      await box('Periods a week').fill('6');
      return `9A ${subject}`;
    });
    await expect(page.getByText('18 of 25 periods')).toBeVisible();
    await press('Copy to other classes');
    await pickMany('Copy to', '10A');
    await save('Copy');
    expect(await seriousFaults(page)).toEqual([]);

    await page.goto('/generate');
    await press('Run');
    await expect(
      page.getByRole('heading', { name: 'Draft 1 is ready' }),
    ).toBeVisible();
    const [{ id: versionId }] = await admin.call(listVersions, { params });
    const { school, lessons } = await admin.call(getVersion, {
      params: { versionId },
    });
    expect(lessons).toHaveLength(36);
    expect(validate(school, lessons).violations).toEqual([]);
  });
}

test('taps on a teacher’s week are saved, and a template edit asks before it loses one', async ({
  school,
  openAs,
}) => {
  const { admin, params } = school;
  const page = await openAs(admin, '/teachers/t1');
  const { press, save } = setupSteps(page);
  const unavailable = async () =>
    (await admin.call(getSetup, { params })).teachers[0].unavailable;
  for (const name of ['All of Friday', 'Monday P2', 'Tuesday P3']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect.poll(unavailable).toHaveLength(8);
  expect(await seriousFaults(page)).toEqual([]);

  await page.goto('/timings?edit=day');
  await press('Remove slot 2');
  await press('Save');
  await expect(
    page.getByText('Ada Okafor is unavailable on Monday P2'),
  ).toBeVisible();
  await save('Save and drop them');
  expect((await unavailable())?.filter(({ weekday }) => weekday < 5)).toEqual([
    { weekday: 2, slotIndex: 1 },
  ]);
});

test('every field of a requirement can be set, and the class’s load follows the typing', async ({
  school,
  openAs,
}) => {
  const { admin, params } = school;
  const page = await openAs(admin, '/constraints?edit=9a-maths');
  const { box, pickMany, press, save } = setupSteps(page);
  await press('More options');
  await pickMany('Runs together with…', '9B · English');
  await save();

  await page.goto('/constraints?edit=9a-maths');
  await box('Periods a week').fill('7');
  await expect(page.getByText('17 of 30 periods')).toBeVisible();
  await box('Doubles required each week').fill('2');
  await pickMany('Rooms it can use', 'Laboratory');
  await box('Unavailable times').getByLabel('P6 on every day').click();
  await press('Fixed slots');
  await box('Fixed slots').getByLabel('Monday P1').click();
  await box('Teacher: Ada Okafor').click();
  await press('Any teacher of the subject');
  await save();

  const { requirements } = await admin.call(getSetup, { params });
  const shared = {
    periodsPerWeek: 7,
    maxPerDay: 2,
    allowDouble: true,
    doublesPerWeek: 2,
  };
  expect(requirements.filter(row => row.blockId)).toMatchObject([
    { ...shared, roomIds: ['lab'], fixedSlots: [{ weekday: 1, slotIndex: 0 }] },
    { ...shared, id: '9b-english' },
  ]);
  expect(requirements[0].unavailable).toHaveLength(5);
  expect(requirements[0].teacherId).toBeUndefined();
});

test('a list is typed straight in with Enter, and a refusal keeps what was typed', async ({
  school,
  openAs,
}) => {
  const page = await openAs(school.admin, '/rooms');
  const { box, press } = setupSteps(page);
  await press('Add room');
  for (const name of ['Gym', 'Studio', 'gym']) {
    await expect(box('Name')).toHaveValue('');
    await expect(box('Name')).toBeFocused();
    await page.keyboard.type(`${name}\n`);
  }
  await expect(page.getByText('“Gym” exists already')).toBeVisible();
  await expect(box('Name')).toHaveValue('gym');

  await page.goto('/rooms?edit=lab');
  await press('Delete');
  await expect(page.getByText('Delete Laboratory?')).toBeVisible();
  await press('Delete');
  await expect(
    page.getByText('used by 9A Science and 9B Science'),
  ).toBeVisible();
});
