import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { findArrival } from '../../../store/paperIntake';
import { signIn } from '../../../store/session';
import { navigationRef } from '../../../utils/links';
import { device, phone, renderApp, server } from '../support/app';
import { readFile } from '../support/device';
import { samplePdf, samplePhoto } from '../support/samples';

const checks = () =>
  navigationRef.getRootState().routes.filter(({ name }) => name === 'CheckPapers');

async function papersOpened(count = 1) {
  await waitFor(() => expect(checks()).toHaveLength(count));
  return findArrival(checks().at(-1).params.arrival).papers;
}

test('a share outlives a restart before the sign-in, and is opened once', async () => {
  const pdf = samplePdf('Bima ya gari (2).pdf');
  device.incoming = [pdf, await samplePhoto()];
  await renderApp({ path: '/expo-sharing' });
  await screen.findByText('Sign in, and your paper will open.');
  expect(device.incoming).toEqual([]);
  await phone.restartApp();
  const owner = await server.signUp();
  await act(() => signIn(owner));

  const [first, second] = await papersOpened();
  expect(first.file).toMatchObject({ name: pdf.name, type: 'application/pdf' });
  expect(readFile(first.file.uri)).toEqual(pdf.bytes);
  expect(second.file).toMatchObject({
    name: 'IMG_1.jpg',
    uri: expect.stringContaining('ImageManipulator'),
  });
  expect(new Directory(Paths.cache, 'Incoming').list()).toEqual([]);

  await phone.setAppState('active');
  await phone.share('https://bima.example.com/note');
  expect(await papersOpened(2)).toEqual([{ text: 'https://bima.example.com/note' }]);
});

test('shared files that cannot be kept are named, and the others are opened', async () => {
  await renderApp({ account: await server.signUp() });
  await screen.findByRole('button', { name: 'Emergency' });
  await phone.share(
    { name: 'quote.docx', type: 'application/msword', bytes: Buffer.from('PK words') },
    samplePdf('scan.pdf', 10 * 1024 * 1024 + 1),
    { name: 'cloud.pdf', type: 'application/pdf' },
    samplePdf('bima.pdf'),
  );
  expect(await papersOpened()).toMatchObject([{ file: { name: 'bima.pdf' } }]);
  await screen.findByText(
    'quote.docx: Use a JPEG or PNG photo, or a PDF. scan.pdf: A file can be at most 10 MB. cloud.pdf: This file could not be opened.',
  );
});
