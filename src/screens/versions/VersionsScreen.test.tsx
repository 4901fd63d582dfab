import { startGeneration } from '@chalkweek/contract/api/generation';
import { publishVersion } from '@chalkweek/contract/api/publishing';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { viewDocument } from '@react-native-documents/viewer';
import { screen, userEvent } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createMemoryApi } from '../../../dev/app/memoryApi';
import { renderApp } from '../../test/renderApp';
import { sampleVersion } from './test/sampleVersion';

const press = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

function openVersions() {
  const api = createMemoryApi();
  api.answer(listVersions, () => [sampleVersion()]);
  api.answer(getVersion, () => sampleVersion());
  return renderApp({ api, path: '/versions' });
}

test('a refused publish lists the broken rules and keeps the note', async () => {
  const api = await openVersions();
  api.refuse(publishVersion, 422, {
    reason: 'It breaks a rule.',
    problems: ['Ada is away on Tuesday.'],
  });
  await press('Publish version 1');
  await userEvent.paste(screen.getByLabelText('Note'), 'Spring term');
  await userEvent.press(screen.getAllByText('Publish').at(-1));

  expect(await screen.findByText('Ada is away on Tuesday.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Spring term');
});

test('Keep improving starts a run from that version', async () => {
  const api = await openVersions();
  await press('Actions for version 1');
  await press(/Keep improving/);
  expect(api.callsTo(startGeneration)).toMatchObject([
    { body: { from: { mode: 'improve', versionId: 'v1' } } },
  ]);
});

test('a phone prints by way of a PDF, and says so if nothing can open one', async () => {
  generatePDF.mockResolvedValue({ filePath: '/cache/timetable.pdf' });
  await openVersions();
  await press('Actions for version 1');
  await press(/^Print/);
  await press('Print 2 pages');
  expect(generatePDF.mock.lastCall[0].html).toContain('<h1>10A</h1>');
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///cache/timetable.pdf',
    mimeType: 'application/pdf',
  });

  viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await press('Print 2 pages');
  expect(
    await screen.findByText(/Install an app that opens PDF/),
  ).toBeOnTheScreen();
});
