import { editDraft } from '@chalkweek/contract/api/edits';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { lesson, requirement, school } from '@chalkweek/engine/test/builders';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from '../../../dev/app/memoryApi';
import { TIMEOUT_MS } from '../../api/client/transport';
import { wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';

const draft = {
  id: 'draft',
  number: 1,
  status: 'draft',
  school: school({ requirements: [requirement('maths')] }),
  lessons: [lesson('maths', 1, 0)],
};

async function openDraft() {
  const api = createMemoryApi();
  api.answer(listVersions, () => [draft]);
  api.answer(getVersion, () => draft);
  await renderApp({ api, path: '/timetable' });
  await screen.findByLabelText(/^Monday, P1/);
  return api;
}

async function tap(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await wait(1);
  }
}

test('a move to another day shows at once, and is taken back if it is not saved', async () => {
  const api = await openDraft();
  api.timeOut(editDraft);
  await tap(/^Monday, P1/, 'Tuesday', /^Tuesday, P2/);
  expect(screen.getByLabelText(/^Tuesday, P2.*Maths/)).toBeOnTheScreen();
  expect(api.callsTo(editDraft)).toMatchObject([
    { body: { removed: draft.lessons, added: [lesson('maths', 2, 1)] } },
  ]);

  await wait(TIMEOUT_MS);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Tuesday, P2.*Maths/)).toBeNull();
});

test('offline, a lesson says why it cannot move', async () => {
  const api = await openDraft();
  await act(async () => onlineManager.setOnline(false));
  await tap(/^Monday, P1/);
  expect(screen.getByText(/Changes can be made once/)).toBeOnTheScreen();
  await tap(/^Monday, P2/);
  expect(api.callsTo(editDraft)).toEqual([]);
});
