import { getOverview } from '@chalkweek/contract/api/overview';
import { screen } from '@testing-library/react-native';
import { createMemoryApi } from '../../../dev/app/memoryApi';
import { POLL_MS } from '../../api/client/queryClient';
import { wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { sampleOverview } from './test/sampleOverview';

test('the checklist points at the next step, and gives way to Generate once all are done', async () => {
  const api = createMemoryApi();
  api.answer(getOverview, () => sampleOverview);
  await renderApp({ api });
  expect(await screen.findByText('2 of 5 done')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Next/ })).toHaveTextContent(
    /Subjects/,
  );
  expect(screen.queryByText('Import a school file')).toBeNull();

  const counts = {
    timings: 5,
    subjects: 1,
    classes: 1,
    teachers: 1,
    requirements: 1,
  };
  api.answer(getOverview, () => ({ ...sampleOverview, counts }));
  await wait(POLL_MS);
  expect(
    await screen.findByText('Make your first timetable'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Set up your school')).toBeNull();
});
