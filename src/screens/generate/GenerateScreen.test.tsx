import {
  cancelJob,
  getJob,
  getLatestJob,
  getPrecheck,
  openAttempt,
  startGeneration,
  takeJobResult,
} from '@chalkweek/contract/api/generation';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryApi } from '../../../dev/app/memoryApi';
import { navigationRef } from '../../navigation/navigationRef';
import { wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';

const SCHOOL = {
  weekDays: [1],
  templates: [
    {
      id: 'day',
      slots: [0, 1, 2].map(index => ({
        index,
        label: `P${index + 1}`,
        start: `1${index}:00`,
        end: `1${index}:45`,
        kind: 'teaching',
      })),
    },
  ],
  dayAssignments: [{ weekday: 1, templateId: 'day' }],
  subjects: [{ id: 'art', name: 'Art', code: 'ART', colour: '#DB2777' }],
  rooms: [],
  classes: [{ id: '9a', name: '9A' }],
  teachers: [{ id: 'ada', name: 'Ada Okafor', maxPeriodsPerWeek: 5 }],
  requirements: [
    {
      id: 'r',
      classId: '9a',
      subjectId: 'art',
      periodsPerWeek: 1,
      maxPerDay: 1,
    },
  ],
};

const lessonIn = slotIndex => ({
  requirementId: 'r',
  teacherId: 'ada',
  weekday: 1,
  slotIndex,
});
const scoreWith = classGaps => ({
  penalty: 10 * classGaps,
  classGaps,
  missedDays: 0,
  unevenDays: 0,
  longDays: 0,
  closePairs: 0,
  teacherGaps: 0,
});

const JOB = {
  id: 'job',
  mode: 'fresh',
  status: 'running',
  progress: 1,
  setupRevision: 1,
  causes: [],
  createdAt: '2027-01-04T08:00:00.000Z',
  updatedAt: '2027-01-04T08:00:02.000Z',
};
const FOUND = {
  ...JOB,
  versionId: 'draft',
  firstValidMs: 300,
  firstPenalty: 20,
  score: scoreWith(1),
};
const FAILED = {
  ...JOB,
  status: 'failed',
  failure: 'not-found',
  error: 'Try again or relax constraints.',
  hasAttempt: true,
  causes: [
    {
      message: 'Ada Okafor has no free slot.',
      mentions: [{ table: 'teachers', id: 'ada', name: 'Ada Okafor' }],
      fixes: [{ message: 'Free Monday P1.', changes: [] }],
    },
  ],
};

function openGenerate({ job = null, check = {}, moved, versions = [] } = {}) {
  const api = createMemoryApi();
  api.answer(getPrecheck, () => ({
    missing: [],
    problems: [],
    warnings: [],
    counts: { classes: 1 },
    setupRevision: 1,
    ...check,
  }));
  api.answer(listVersions, () => versions);
  api.answer(getLatestJob, () => ({ job }));
  api.answer(getJob, () => job);
  api.answer(startGeneration, () => (job = JOB));
  api.answer(takeJobResult, () => (job = { ...job, status: 'succeeded' }));
  api.answer(cancelJob, () => (job = { ...JOB, status: 'cancelled' }));
  api.answer(openAttempt, () => ({ versionId: 'attempt' }));
  api.answer(getVersion, () => ({
    id: 'draft',
    number: 4,
    status: 'draft',
    school: SCHOOL,
    lessons: [lessonIn(1)],
    generationReport: { score: scoreWith(1), moved },
  }));
  return renderApp({ api, path: '/generate' });
}

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

test('once a version is published, its repair is offered beside a fresh run', async () => {
  const api = await openGenerate({
    versions: [
      { id: 'next', number: 3, status: 'draft' },
      { id: 'term', number: 2, status: 'published' },
    ],
  });
  await press('Repair version 2');
  expect(api.callsTo(startGeneration)).toMatchObject([
    { body: { from: { mode: 'repair', versionId: 'term' } } },
  ]);
});

test('a missing part is named, and blocks Run', async () => {
  await openGenerate({ check: { missing: ['teachers'] } });
  expect(await screen.findByText('No teachers yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

test('the first timetable and its score show while the run goes on', async () => {
  const api = await openGenerate();
  await press('Run');
  expect(
    await screen.findByRole('button', { name: 'Take it now' }),
  ).toBeDisabled();

  api.answer(getJob, () => FOUND);
  await wait(500);
  expect(await screen.findByText('Art')).toBeOnTheScreen();
  expect(screen.getByText('1 gap in a class’s day')).toBeOnTheScreen();
  expect(screen.getByText('50% better')).toBeOnTheScreen();
});

test('a timetable that is taken says who bears its penalty, and can be improved', async () => {
  const api = await openGenerate({ job: FOUND });
  await press('Take it now');
  expect(await screen.findByText('Draft 4 is ready')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: '9A (1)' })).toBeOnTheScreen();
  await press('Keep improving');
  expect(api.callsTo(startGeneration)).toMatchObject([
    { body: { from: { mode: 'improve', versionId: 'draft' } } },
  ]);
});

test('cancelling asks before it discards a timetable', async () => {
  const api = await openGenerate({ job: FOUND });
  await press('Cancel run');
  expect(await screen.findByText('Discard this timetable?')).toBeOnTheScreen();
  expect(api.callsTo(cancelJob)).toEqual([]);
});

test('a run with no timetable is cancelled at once', async () => {
  await openGenerate({ job: JOB });
  await press('Cancel run');
  expect(
    await screen.findByText('The last run was cancelled.'),
  ).toBeOnTheScreen();
});

test('a repair lists what moved', async () => {
  await openGenerate({
    job: { ...FOUND, mode: 'repair', status: 'succeeded' },
    moved: [{ from: lessonIn(0), to: lessonIn(1) }],
  });
  expect(
    await screen.findByText('Monday P1 → Monday P2 · Ada Okafor'),
  ).toBeOnTheScreen();
});

test('the best attempt of a failed run opens in the grid', async () => {
  await openGenerate({ job: FAILED });
  expect(await screen.findByText(FAILED.error)).toBeOnTheScreen();
  await press('Open the best attempt');
  await wait();
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Grid',
    params: { versionId: 'attempt' },
  });
});

test('an outdated report offers no fix, but its names still link', async () => {
  await openGenerate({ job: FAILED, check: { setupRevision: 2 } });
  await screen.findByText(/changed since this report/);
  expect(screen.queryByText('Free Monday P1.')).toBeNull();
  await press('Edit Ada Okafor', 'link');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Teachers',
    params: { edit: 'ada' },
  });
});
