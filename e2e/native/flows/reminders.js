import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { signIn, signOut } from '../../../store/session';
import { credentials } from '../../../utils/api';
import { setLanguage } from '../../../utils/i18n';
import { navigationRef } from '../../../utils/links';
import { device, phone, renderApp, server, VEHICLE } from '../support/app';

const pending = () =>
  [...device.notifications.values()].sort((a, b) => a.trigger.date - b.trigger.date);
const times = () => pending().map(({ trigger }) => new Date(trigger.date).toISOString());
const mornings = (...days) => days.map((day) => `2027-${day}T05:00:00.000Z`);
const shownDocumentId = () => navigationRef.getCurrentRoute()?.params?.documentId;

/** It is 6 January 2027. */
async function ownerWithVehicle() {
  const account = await server.signUp();
  const vehicleId = (await account.create('/vehicles', VEHICLE)).id;
  const add = (path, fields) => account.create(path, { vehicleId, ...fields });
  const addPaper = (expiryDate) => add('/documents', { type: 'insurance', expiryDate });
  return { account, vehicleId, add, addPaper };
}

afterEach(() => setLanguage('en'));

test('notifications follow edits, the language, the switch and sign-out', async () => {
  const { account, addPaper } = await ownerWithVehicle();
  const paper = await addPaper('2027-01-26');
  await renderApp({ account, path: '/' });
  await waitFor(() => expect(times()).toEqual(mornings('01-12', '01-26', '01-27', '02-02')));
  expect(pending()[0].content.body).toBe(
    'T 123 ABC: Insurance expires in 14 days, on 26 Jan 2027.',
  );
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });

  await phone.tapNotification(pending()[0]);
  await waitFor(() => expect(shownDocumentId()).toBe(paper.id));

  await account.must('PATCH', `/documents/${paper.id}`, { expiryDate: '2027-03-01' });
  await waitFor(() => expect(times()).toEqual(mornings('02-15', '03-01', '03-02', '03-08')));
  await act(() => setLanguage('sw'));
  await waitFor(() => expect(pending()[1]?.content.body).toMatch(/unaisha leo/));

  await account.must('PATCH', '/me', { remindersOnDevice: false });
  await waitFor(() => expect(times()).toEqual([]));
  await account.must('PATCH', '/me', { remindersOnDevice: true });
  await waitFor(() => expect(times()).toHaveLength(4));
  await act(() => signOut());
  await waitFor(() => expect(times()).toEqual([]));
});

test('notifications outlive an expired sign-in, and not one signed out everywhere', async () => {
  const { account, addPaper } = await ownerWithVehicle();
  await addPaper('2027-01-26');
  await renderApp({ account: await server.signIn(account), path: '/activity' });
  await waitFor(() => expect(times()).toHaveLength(4));
  const ending = { userId: account.user.id, reason: 'session_expired' };
  await screen.unmountAsync();
  await credentials.end(ending);
  await renderApp();
  await screen.findByText('Your sign-in expired');
  expect(times()).toHaveLength(4);

  await act(async () => signIn(await server.signIn(account)));
  await screen.unmountAsync();
  await account.create('/auth/sign-out-everywhere');
  await renderApp();
  await screen.findByText('Your account was signed out on every device');
  await waitFor(() => expect(times()).toEqual([]));
});

test('deadlines of one morning are one notification, which opens the list', async () => {
  const { account, add, addPaper } = await ownerWithVehicle();
  await addPaper('2027-01-26');
  await add('/reminders', { title: 'Loan', dueDate: '2027-01-12', leadDays: 1 });
  await renderApp({ account, path: '/activity' });
  await waitFor(() =>
    expect(times()).toEqual(mornings('01-11', '01-12', '01-26', '01-27', '02-02')),
  );
  expect(pending()[1].content).toMatchObject({
    body: '2 reminders. T 123 ABC: Loan. Due today, 12 Jan 2027. The rest are in the app.',
    data: { link: 'notices' },
  });
});

test('the soonest are kept within the limit, and the tap that started the app is followed', async () => {
  const { account, add, addPaper } = await ownerWithVehicle();
  for (const day of [25, 26, 27]) {
    await add('/reminders', { title: 'Loan', dueDate: `2027-02-${day}`, repeatMonths: 1 });
  }
  const paper = await addPaper('2027-01-26');
  const request = { content: { data: { link: `documents/${paper.id}` } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  await renderApp({ account });
  await waitFor(() => expect(times()).toHaveLength(Platform.OS === 'ios' ? 64 : 82));
  expect(times()[0]).toBe('2027-01-12T05:00:00.000Z');
  expect(shownDocumentId()).toBe(paper.id);

  await screen.unmountAsync();
  expect(times().length).toBeGreaterThan(0);
});

test('with notifications refused, a reminder saved on the form still gets its banner', async () => {
  device.permissions.notifications = false;
  const { account, vehicleId } = await ownerWithVehicle();
  await renderApp({ account, path: `/vehicles/${vehicleId}/reminders` });
  const user = userEvent.setup();
  await user.press(await screen.findByRole('button', { name: 'Add reminder' }));
  await user.paste(await screen.findByLabelText('What to remember'), 'Loan');
  await user.paste(screen.getByLabelText('Due date'), '07/01/2027');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('T 123 ABC: Loan. Due tomorrow, 7 Jan 2027.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  expect(times()).toEqual([]);

  device.permissions.notifications = true;
  await phone.setAppState('background');
  await phone.setAppState('active');
  await waitFor(() => expect(times()).toEqual(['2027-01-07T05:00:00.000Z']));
});

test('notifications that are listed but lost their alarm in a force stop are set again', async () => {
  const { account, addPaper } = await ownerWithVehicle();
  await addPaper('2027-01-26');
  await renderApp({ account, path: '/activity' });
  await waitFor(() => expect(times()).toHaveLength(4));
  const listed = pending();
  await act(() => signOut());
  await waitFor(() => expect(times()).toEqual([]));

  for (const one of listed) device.notifications.set(one.identifier, { ...one, isLost: true });
  await act(async () => signIn(await server.signIn(account)));
  await waitFor(() => expect(pending()).toEqual(listed));
});
