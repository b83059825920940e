import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { MAX_FILE_BYTES } from '../../../domain/files.js';
import { fileForm } from '../../samples/localClient.js';
import { samplePhoto } from '../../samples/vehicles.js';
import { samplePdf, sidewaysPhoto, SAMPLE_HEIC } from '../../testing/paperSamples.js';
import { serverFor, startTestServer } from '../../testing/server.js';

let server;
let owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

const upload = (bytes, name = 'paper.jpg', account = owner) =>
  account.post('/files', fileForm(bytes, name));
const download = async (url) => (await owner.get(url)).bytes;
const stored = async (bytes) => download((await upload(bytes)).body.url);
const refusalOf = async (...details) => {
  const { status, body } = await upload(...details);
  return [status, body.reason];
};
const padded = (bytes, length) => Buffer.concat([bytes], length);

test('a clean photo is stored byte for byte, and typed by its content', async () => {
  const jpeg = await samplePhoto();
  assert.deepEqual(await stored(jpeg), jpeg);
  const png = await sharp(jpeg).png().toBuffer();
  assert.equal((await upload(png, 'paper.pdf')).body.type, 'image/png');
  assert.deepEqual(await stored(png), png);
});

test('a sideways photo is stored upright', async () => {
  const image = sharp(await stored(await sidewaysPhoto({ width: 600, height: 800 })));
  const { width, height, orientation, exif } = await image.metadata();
  assert.deepEqual([width, height, orientation, exif], [600, 800, undefined, undefined]);
  // The photo's grain is random, so a whole strip is averaged.
  const [red, green] = await image
    .extract({ left: 0, top: 0, width, height: 20 })
    .resize(1, 1, { fit: 'fill' })
    .raw()
    .toBuffer();
  assert.ok(red < 60 && green > 80, 'the green heading is at the top');
});

test('a location is dropped from EXIF and from XMP, in JPEG and PNG', async () => {
  const photo = await samplePhoto();
  for (const format of ['jpeg', 'png']) {
    for (const located of [
      sharp(photo).withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 48/1 0/1' } }),
      sharp(photo).withXmp(
        '<x:xmpmeta xmlns:x="adobe:ns:meta/"><GPSLatitude>6,48S</GPSLatitude></x:xmpmeta>',
      ),
    ]) {
      const facts = await sharp(await stored(await located.toFormat(format).toBuffer())).metadata();
      assert.deepEqual([facts.format, facts.exif, facts.xmp], [format, undefined, undefined]);
    }
  }
});

test('HEIC, other formats and damaged photos are refused with their reason', async () => {
  const photo = await sharp(await sidewaysPhoto({ width: 600, height: 800 }))
    .jpeg()
    .toBuffer();
  const png = await sharp(photo).png().toBuffer();
  assert.deepEqual(await refusalOf(SAMPLE_HEIC), [415, 'file_heic']);
  assert.deepEqual(await refusalOf(await sharp(photo).webp().toBuffer()), [415, 'file_type']);
  assert.deepEqual(await refusalOf(Buffer.from('<html>%PDF-'), 'a.pdf'), [415, 'file_type']);
  for (const cut of [
    photo.subarray(0, 20),
    photo.subarray(0, photo.length / 2),
    png.subarray(0, png.length / 2),
  ]) {
    assert.deepEqual(await refusalOf(cut), [415, 'image_damaged']);
  }
});

test('a small file that claims huge dimensions is refused', async () => {
  const png = await sharp(await samplePhoto())
    .png()
    .toBuffer();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  assert.deepEqual(await refusalOf(png), [413, 'image_too_large']);
});

test('10 MB is accepted, and one byte more is not', async () => {
  const photo = await samplePhoto();
  assert.equal((await stored(padded(photo, MAX_FILE_BYTES))).length, MAX_FILE_BYTES);
  assert.deepEqual(await refusalOf(padded(photo, MAX_FILE_BYTES + 1)), [413, 'file_too_large']);
});

test('uploads at the same moment cannot pass an account’s quota together', async (t) => {
  const small = await serverFor(t, { env: { STORAGE_PER_ACCOUNT_MB: '10' } });
  const [account, other] = [await small.signUp(), await small.signUp()];
  const photo = padded(await samplePhoto(), 4_000_000);
  const outcomes = await Promise.all([1, 2, 3].map(() => refusalOf(photo, 'a.jpg', account)));
  assert.deepEqual(outcomes.sort(), [
    [201, undefined],
    [201, undefined],
    [413, 'file_quota'],
  ]);
  assert.equal((await upload(photo, 'a.jpg', other)).status, 201);
});

test('a PDF keeps its bytes and name, and each page gets a small picture with its text', async () => {
  const name = 'Bima ya gari – Ñ (2).pdf';
  const pdf = await samplePdf({ fonts: ['Helvetica', 'Times-Roman', 'Courier-Bold'] });
  const { body } = await upload(pdf, name);
  assert.deepEqual(
    [body.type, body.previews.length, body.previewProblem],
    ['application/pdf', 3, null],
  );
  const { bytes, headers } = await owner.get(body.url);
  assert.deepEqual(bytes, pdf);
  assert.equal(decodeURIComponent(headers['content-disposition'].split("''")[1]), name);
  for (const url of body.previews) {
    const page = await download(url);
    const { format, width } = await sharp(page).metadata();
    const [{ mean, min }] = (await sharp(page).stats()).channels;
    assert.ok(format === 'jpeg' && width > 1300 && page.length < 300_000);
    assert.ok(min < 50 && mean > 200 && mean < 254.5, 'dark text on white');
  }
});

test('blank lines before a PDF change nothing', async () => {
  const { body } = await upload(Buffer.concat([Buffer.from('\ufeff\r\n'), await samplePdf()]));
  assert.deepEqual([body.previews.length, body.previewProblem], [1, null]);
});

test('a long PDF shows its first pages, and a huge page stays within bounds', async () => {
  const { body } = await upload(
    await samplePdf({ fonts: Array(30).fill('Helvetica'), size: [14_000, 14_000] }),
  );
  assert.deepEqual([body.previews.length, body.previewProblem], [8, 'pdf_more_pages']);
  const { width, height } = await sharp(await download(body.previews[0])).metadata();
  assert.ok(width * height < 3_000_000);
});

test('a locked or damaged PDF is kept, and says why it has no preview', async () => {
  const cases = {
    pdf_locked: await samplePdf({ userPassword: 'sample' }),
    pdf_damaged: (await samplePdf()).subarray(0, 200),
  };
  for (const [problem, pdf] of Object.entries(cases)) {
    const { status, body } = await upload(pdf);
    assert.deepEqual([status, body.previews, body.previewProblem], [201, [], problem]);
    assert.deepEqual(await download(body.url), pdf);
  }
  const { body } = await upload(await samplePdf({ ownerPassword: 'only against editing' }));
  assert.equal(body.previews.length, 1);
});
