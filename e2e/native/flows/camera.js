import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { signOut } from '../../../store/session';
import { device, phone, renderApp, server, VEHICLE } from '../support/app';
import { samplePhoto } from '../support/samples';
import { press, type } from '../support/user';

const FORM_IS_BACK = /Your form is as you left it/;
const copiesIn = (name) => new Directory(Paths.cache, name).list();
const firstFile = () => screen.findByRole('button', { name: 'View file 1' });

async function startPaper() {
  const owner = await server.signUp();
  const { id } = await owner.create('/vehicles', VEHICLE);
  await renderApp({ account: owner, path: `/documents/form?vehicleId=${id}` });
  await press('Insurance', 'radio');
  await type(/^Number/, 'CN-4471');
  return owner;
}

async function stayInCamera(button = 'Camera') {
  device.staysInPicker = true;
  await press(button);
  await waitFor(() => expect(device.picker.isOpen).toBe(true));
}

test('a form outlives the app behind the camera, with its pages and the new photo', async () => {
  const owner = await startPaper();
  device.picks.push(await samplePhoto());
  await press('Gallery');
  await firstFile();
  await stayInCamera();
  device.interruptedPick = await samplePhoto();
  await phone.restartApp();
  await screen.findByRole('button', { name: 'View file 2' });
  expect(copiesIn('ImagePicker')).toEqual([]);
  await press('Save');
  await waitFor(async () =>
    expect((await owner.get('/documents')).body.items).toMatchObject([
      { type: 'insurance', number: 'CN-4471' },
    ]),
  );

  await phone.restartApp();
  await screen.findByRole('button', { name: 'Show papers' });
  expect(screen.queryByLabelText(/^Number/)).toBeNull();
  await act(() => signOut({ discardUnsent: true }));
  expect(Paths.cache.list()).toEqual([]);
});

test('a window lost behind the camera reloads the app, whose form and camera then work', async () => {
  await startPaper();
  await stayInCamera();
  await phone.replaceWindow();
  await waitFor(() => expect(device.reloads).toBe(1));
  await phone.restartApp();
  await screen.findByText(FORM_IS_BACK);
  expect(screen.getByLabelText(/^Number/)).toHaveDisplayValue('CN-4471');
  device.picks.push(await samplePhoto());
  await press('Camera');
  await firstFile();
});

test('a camera that a change of font size has broken reloads the app, and keeps the form', async () => {
  await startPaper();
  device.picker.isRegistered = false;
  await press('Camera');
  await screen.findByText(/The app is restarting/);
  expect(device.reloads).toBe(1);
  await phone.restartApp();
  await screen.findByText(FORM_IS_BACK);
  expect(screen.getByRole('radio', { name: 'Insurance' })).toBeChecked();
});

test('the screen that checks a paper comes back too, before and after it has one', async () => {
  const owner = await server.signUp();
  await owner.create('/vehicles', VEHICLE);
  await renderApp({ account: owner, path: '/documents/check' });
  await screen.findByRole('button', { name: /^Take a photo/ });
  await phone.setOnline(false);
  await stayInCamera(/^Take a photo/);
  device.interruptedPick = await samplePhoto();
  await phone.restartApp();
  await firstFile();

  await type(/^Number/, 'CN-4471');
  await stayInCamera();
  await phone.restartApp();
  await screen.findByText(FORM_IS_BACK);
  await firstFile();
  expect(screen.getByLabelText(/^Number/)).toHaveDisplayValue('CN-4471');
  await phone.setOnline(true);
});
