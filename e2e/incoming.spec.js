import { addVehicle } from '../server/samples/vehicles.js';
import { catchPrintedCodes } from '../server/testing/codes.js';
import { samplePdf, sidewaysPhoto } from '../server/testing/paperSamples.js';
import { button, field, press } from './support/page.js';
import { expect, test } from './support/test.js';

const CHECKING = /documents\/check/;
const SMS = 'Bima ya gari T123ABC itaisha tarehe 14/03/2027.';

const asGiven = (files) =>
  Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]);

/** Drops or pastes `files`, by name, or a `text`, on whatever has the focus. */
const give = (page, type, { files = {}, text }) =>
  page.evaluate(
    ([type, files, text]) => {
      const data = new DataTransfer();
      for (const [name, bytes] of files) {
        data.items.add(new File([Uint8Array.from(atob(bytes), (c) => c.charCodeAt(0))], name));
      }
      if (text) data.setData('text/plain', text);
      const init = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      const Kind = type === 'drop' ? DragEvent : ClipboardEvent;
      document.activeElement.dispatchEvent(new Kind(type, init));
    },
    [type, asGiven(files), text],
  );

/** Posts the form that the manifest describes, from outside the app, as a share sheet does. */
async function share(page, server, files) {
  const { share_target: target } = await (await fetch(`${server.url}/app/manifest.json`)).json();
  await page.goto('about:blank');
  await page.setContent(
    `<form action="${server.url}${target.action}" method="${target.method}" enctype="${target.enctype}">
      <input type="file" multiple name="${target.params.files[0].name}"><button>Share</button>
    </form>`,
  );
  await page.locator('input').setInputFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/pdf',
    })),
  );
  await press(page, 'Share');
}

const waitingShares = (page) =>
  page.evaluate(async () => (await (await caches.open('incoming')).keys()).length);
const installed = (page) => page.evaluate(() => navigator.serviceWorker.ready);

test('a share reaches the installed app offline, once', async ({ server, openAs }) => {
  const page = await openAs(await server.signUp(), '/', { serviceWorkers: 'allow' });
  await installed(page);
  await page.context().setOffline(true);
  await share(page, server, { 'bima.pdf': await samplePdf(), 'notes.pdf': Buffer.from('Words') });
  await expect(page).toHaveURL(CHECKING);
  await expect(page.getByText('notes.pdf: Use a JPEG or PNG photo, or a PDF.')).toBeVisible();
  expect(await waitingShares(page)).toBe(0);
});

test('a share waits through a restart for the sign-in', async ({ server, openAs }) => {
  const page = await openAs(null, '/', { serviceWorkers: 'allow' });
  await installed(page);
  await share(page, server, { 'bima.pdf': await samplePdf() });
  await expect(page.getByText('Sign in, and your paper will open.')).toBeVisible();
  await page.reload();
  const codes = catchPrintedCodes();
  await field(page, 'Phone number').fill('0754123456');
  await press(page, 'Send code');
  await expect(field(page, 'Six-digit code')).toBeVisible();
  await field(page, 'Six-digit code').fill(codes.last('+255754123456'));
  codes.stop();
  await field(page, 'Your name').fill('Sample Asha');
  await press(page, 'Continue');
  await expect(page).toHaveURL(CHECKING);
});

test('a share that comes before the app is stored says so', async ({ server, openAs }) => {
  const page = await openAs(await server.signUp(), '/', { serviceWorkers: 'block' });
  await share(page, server, { 'bima.pdf': await samplePdf() });
  await expect(page.getByText('What you shared did not arrive.')).toBeVisible();
});

test('dropped files join the open form, and elsewhere are checked as papers', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  const { id } = await addVehicle(owner);
  const files = { 'a.pdf': await samplePdf(), 'b.jpg': await sidewaysPhoto() };
  const page = await openAs(owner, `/documents/form?vehicleId=${id}`);
  await field(page, /^Number/).focus();
  await give(page, 'paste', { text: SMS });
  await give(page, 'drop', { files });
  await expect(button(page, 'View file 2')).toBeVisible();
  await expect(page).toHaveURL(/documents\/form/);

  const other = await openAs(owner, `/vehicles/${id}`);
  await expect(button(other, 'Add document')).toBeVisible();
  await give(other, 'drop', {
    files: { 'big.pdf': Buffer.alloc(10 * 1024 * 1024 + 1, '%PDF-1.7 ') },
  });
  await expect(other.getByText('big.pdf: A file can be at most 10 MB.')).toBeVisible();
  await give(other, 'paste', { text: SMS });
  await expect(other).toHaveURL(new RegExp(`documents/check.*vehicleId=${id}`));
  await expect(other.getByText(/14 Mar(ch)? 2027/).first()).toBeVisible();
});
