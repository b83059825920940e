import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DAY, millisOf } from '../../../domain/time.js';
import { device, phone, renderApp, server, VEHICLE } from '../support/app';

const firstAlarm = () =>
  Math.min(...[...device.notifications.values()].map(({ trigger }) => trigger.date));

/** It is 6 January 2027. */
async function insuredUntil(expiryDate) {
  const account = await server.signUp();
  const vehicleId = (await account.create('/vehicles', VEHICLE)).id;
  await account.create('/documents', { vehicleId, type: 'insurance', expiryDate });
  return { account, path: `/vehicles/${vehicleId}/reminders` };
}

test('a wrong clock moves the alarms with it, and back when it is mended offline', async () => {
  const opening = await insuredUntil('2027-01-26');
  const due = millisOf('2027-01-12T05:00:00Z');
  jest.setSystemTime(Date.now() + 365 * DAY);
  await renderApp(opening);
  await screen.findByText('This device’s date or time is wrong');
  await waitFor(() => expect((firstAlarm() - due) / DAY).toBeCloseTo(365));

  await phone.setOnline(false);
  await phone.setAppState('background');
  jest.setSystemTime(millisOf(server.clock.now()));
  await phone.setAppState('active');
  await waitFor(() => expect(firstAlarm()).toBe(due));
  expect(screen.queryByText('This device’s date or time is wrong')).toBeNull();
});

if (Platform.OS === 'android') {
  test('Android 12 offers, once, the setting that keeps far alarms alive', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    Linking.openSettings.mockClear().mockResolvedValue();
    await renderApp(await insuredUntil('2027-12-01'));
    await screen.findByText('Keep reminders coming');
    await userEvent.setup().press(screen.getByRole('button', { name: 'Open phone settings' }));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(screen.queryByText('Keep reminders coming')).toBeNull());
    version.mockRestore();
  });
}
