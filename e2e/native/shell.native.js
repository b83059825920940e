import { act, fireEventAsync as fire, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { prompt } from '../../context/dialogs';
import typedValues from '../../domain/cases/typed-values.json';
import { readPhone } from '../../domain/contact.js';
import { readPlate } from '../../domain/plate.js';
import { openLink } from '../../utils/links';
import { device, phone, renderApp, server } from './support/app';
import { sample } from './support/sampleRoutes';

jest.mock('../../navigation/routes/shell', () => ({
  shellRoutes: [
    ...jest.requireActual('../../navigation/routes/shell').shellRoutes,
    ...require('./support/sampleRoutes').sampleRoutes,
  ],
}));

const open = async (path) => renderApp({ account: await server.signUp(), path });
const heading = (name) => screen.findByRole('heading', { name });
const press = async (name) => fire.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fire.changeText(await screen.findByLabelText(label), text);
const shown = (label) => screen.getByLabelText(label).props.value;
const goBack = () => (Platform.OS === 'android' ? phone.pressBack() : press('Back'));
const formCloses = () =>
  waitFor(() => expect(screen.queryByText('Sample form')).not.toBeOnTheScreen());

beforeEach(() => sample.save.mockReset());

test('a deep link has the tabs under it, and a link reaches a tab from any screen', async () => {
  await open('/sample-form');
  await heading('Sample form');
  await goBack();
  await screen.findByRole('tab', { name: 'Services' });
  await act(async () => openLink('sample-form'));
  await heading('Sample form');
  await act(async () => openLink('activity'));
  expect(await heading('Activity')).toBeOnTheScreen();
});

test('the masks space what is typed and never change its meaning', async () => {
  await open('/sample-form');
  await heading('Sample form');
  expect(['Plate', 'Phone', 'Cost', 'Expiry', 'Start: time'].map(shown)).toEqual([
    'T 123 ABC',
    '0754 123 456',
    '85,000',
    '05/03/2027',
    '08:00',
  ]);
  for (const [typed, stored] of [...typedValues.plate, ['t 12 cd 34', 'T12CD34']]) {
    await type('Plate', typed);
    expect(readPlate(shown('Plate')).value ?? null).toBe(stored);
  }
  for (const [typed, stored] of [...typedValues.phone, ['07541234567', null]]) {
    await type('Phone', typed);
    expect(readPhone(shown('Phone')).value ?? null).toBe(stored);
  }
});

test('a form names what is wrong, keeps it after a refusal, and saves once', async () => {
  await open('/sample-form');
  await type('Start: time', '25:00');
  await press('Save');
  await screen.findByText(/24-hour clock/);
  await type('Start: time', '2:30 pm');
  await waitFor(() => expect(screen.queryByText('Check the marked fields.')).not.toBeOnTheScreen());

  sample.save.mockRejectedValueOnce({ reason: 'plate_taken', fields: { plate: 'plate_taken' } });
  await press('Save');
  await screen.findByText('You already have a vehicle with this plate.');

  await fire.press(screen.getAllByRole('button', { name: 'Open calendar' })[0]);
  const picked = new Date(2027, 11, 31, 23, 30);
  if (Platform.OS === 'android') await act(async () => device.dateDialog.onValueChange({}, picked));
  else {
    await fire(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, picked);
    await press('Done');
  }

  let finishSaving;
  sample.save.mockReset().mockReturnValue(new Promise((resolve) => (finishSaving = resolve)));
  await press('Save');
  await press('Save');
  await act(async () => finishSaving());
  await formCloses();
  expect(sample.save.mock.calls).toEqual([
    [
      {
        plate: 'T123ABC',
        phone: '+255754123456',
        cost: 85000,
        expiry: '2027-12-31',
        start: '2027-01-07T11:30:00.000Z',
      },
    ],
  ]);
});

test('going back from a changed form asks first', async () => {
  await open('/sample-form');
  await type('Cost', '90k');
  await goBack();
  await press('Keep editing');
  await waitFor(() => expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen());
  expect(shown('Cost')).toBe('90k');
  await goBack();
  await press('Discard');
  await formCloses();
});

test('a prompt wants an answer, and gives it trimmed', async () => {
  await open('/services');
  await heading('Services');
  const answered = jest.fn();
  await act(async () => void prompt({ title: 'Why?' }).then(answered));
  await press('Confirm');
  await screen.findByText('Write a few words to go on.');
  await type('Reason', ' No parts ');
  await press('Confirm');
  await waitFor(() => expect(answered).toHaveBeenCalledWith('No parts'));
});

test('a fault stays inside its screen, which can be tried again', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await open('/sample-fault');
  await heading('Something went wrong');
  sample.broken = false;
  await press('Try again');
  expect(await heading('Mended')).toBeOnTheScreen();
  log.mockRestore();
});
