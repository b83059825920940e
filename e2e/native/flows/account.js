import { screen } from '@testing-library/react-native';
import { catchPrintedCodes } from '../../../server/testing/codes.js';
import { renderApp } from '../support/app';
import { press, type } from '../support/user';

test('a new owner signs in with a phone, a code and a name', async () => {
  const codes = catchPrintedCodes(globalThis.outside.serverConsole);
  await renderApp();
  await type('Phone number', '0754123456');
  await press('Send code');
  expect(await screen.findByLabelText('Six-digit code')).toHaveProp(
    'autoComplete',
    'one-time-code',
  );
  await type('Six-digit code', codes.last('+255754123456'));
  codes.stop();
  await type('Your name', 'Sample Asha');
  await press('Continue');
  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});
