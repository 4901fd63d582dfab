import {
  getAnalytics,
  listSchoolAdmins,
  listSchools,
} from '@chalkweek/contract/api/organisations';
import { getOverview, listWorkloads } from '@chalkweek/contract/api/overview';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createMemoryApi } from '../../../dev/app/memoryApi';
import { renderApp } from '../../test/renderApp';
import { sampleOverview } from '../dashboard/test/sampleOverview';

test("a school's card opens its detail, which asks for an admin while it has none", async () => {
  const api = createMemoryApi();
  api.answer(listSchools, () => [sampleOverview]);
  api.answer(getOverview, () => sampleOverview);
  api.answer(listSchoolAdmins, () => []);
  api.answer(listWorkloads, () => ({
    isPublished: false,
    teachers: [
      {
        teacherId: 't1',
        name: 'Ada',
        assigned: 0,
        maximum: 20,
        utilisation: 0,
      },
    ],
  }));
  await renderApp({ api, roles: ['org_admin'] });
  await userEvent.press(await screen.findByText('No timetable published'));
  expect(
    await screen.findByText(/until you invite an admin/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Up to 20 periods')).toBeOnTheScreen();
});

test("a chart's figures can be read week by week", async () => {
  const api = createMemoryApi();
  api.answer(getAnalytics, () => ({
    mondays: ['2030-01-07', '2030-01-14'],
    schools: [
      {
        id: 'hill',
        name: 'Hill School',
        utilisation: [58, 73],
        substitutions: [3, 0],
      },
    ],
  }));
  await renderApp({ api, roles: ['org_admin'], path: '/analytics' });
  for (const plot of await screen.findAllByTestId('plot')) {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 360 } } });
  }
  expect(screen.getAllByLabelText(/^Chart of/)).toHaveLength(2);
  expect(screen.getByText('73%')).toBeOnTheScreen();

  await userEvent.press(screen.getByLabelText('Utilisation: earlier week'));
  expect(screen.getByText('58%')).toBeOnTheScreen();
});
