import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device, renderApp, server, VEHICLE } from '../support/app';
import { press } from '../support/user';

async function openFor(path) {
  const account = await server.signUp();
  await account.create('/vehicles', VEHICLE);
  await renderApp({ account, path });
  return async () => (await account.must('GET', '/service-records')).items;
}

test('a service is added and shown', async () => {
  const stored = await openFor('/history');
  await press('Add service');
  await press('Oil change', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Cost'), '95,000');
  await press('Save');
  await waitFor(async () =>
    expect(await stored()).toMatchObject([{ description: 'Oil change', costTzs: 95000 }]),
  );
  expect(await screen.findByText('Last 12 months')).toBeOnTheScreen();
});

test('a picked file is previewed, then imported', async () => {
  const stored = await openFor('/history/import');
  const bytes = new TextEncoder().encode('Tarehe;Maelezo\n18/07/2026;Kuosha gari');
  device.picks.push({ name: 'gari.csv', type: 'text/csv', bytes });
  await press('Choose a file');
  await press('Import 1 record');
  await waitFor(async () => expect(await stored()).toMatchObject([{ kinds: ['car_wash'] }]));
});
