import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { fileForm } from '../../samples/localClient.js';
import { uploadPhoto } from '../../samples/vehicles.js';
import { samplePdf } from '../../testing/paperSamples.js';
import { startTestServer } from '../../testing/server.js';

const SMS = ' Bima ya gari T 123 ABC inaanza 05/12/2026 na itaisha tarehe 04/06/2027.';
const ROWS = [
  ['Insured Name', 'ZAWADI SAMPLE'],
  ['Vehicle Registration No', 'T 123 ABC'],
  ['Commencement Date', '04-Sep-2026'],
  ['Expiry Date', '03-Sep-2027'],
  ['Date of Payment', '02-Sep-2026'],
];
const FACTS = ['insurance', '2026-09-04', '2027-09-03', 'T123ABC', null];
// Inside the expiry date, in fractions of the page.
const [EXPIRY_X, EXPIRY_Y] = [0.6, 0.63];

let server;
let owner;
const logged = [];
before(async () => {
  const logStream = { write: (line) => logged.push(line) };
  server = await startTestServer({ env: { LOG_LEVEL: 'info' }, logStream });
  owner = await server.signUp();
});
after(() => server.close());

function pdfOf(draw) {
  const pdf = new PDFDocument({ size: [400, 300], margin: 0 });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** All labels are written before any value, so only their positions pair them. */
const coverNote = (rotation = 0) =>
  pdfOf((pdf) => {
    pdf.page.dictionary.data.Rotate = rotation;
    pdf.fontSize(12).text('MOTOR INSURANCE COVER NOTE', 30, 40);
    for (const column of [0, 1]) {
      ROWS.forEach((row, at) => pdf.text(row[column], 30 + column * 180, 95 + at * 30));
    }
  });

const upload = (bytes, account = owner) => account.create('/files', fileForm(bytes, 'paper'));
const ask = ({ url }, account = owner) => account.post('/paper-readings', { fileUrl: url });
const read = async (bytes) => (await ask(await upload(bytes))).body;
const factsOf = (body) => [body.type, body.issueDate, body.expiryDate, body.plate, body.problem];
const pictureOf = async (pdf) => sharp((await owner.get((await upload(pdf)).previews[0])).bytes);

function assertCovers({ x, y, width, height }, [pointX, pointY]) {
  assert.ok(x < pointX && pointX < x + width && y < pointY && pointY < y + height, `${x}, ${y}`);
  assert.ok(width * height < 0.03);
}

/** Fills a lane as far as `account` may, until the returned function is called. */
function fillLane(lane, account, waiting) {
  const job = { lane, accountId: account.user.id };
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const jobs = Array.from({ length: waiting + 1 }, () => server.app.inTurn(job, () => held));
  return () => letGo() ?? Promise.all(jobs);
}

test('a text is read, with the place of each fact in it', async () => {
  const body = await owner.create('/paper-readings', { text: SMS });
  assert.deepEqual(factsOf(body), ['insurance', '2026-12-05', '2027-06-04', 'T123ABC', null]);
  assert.equal(SMS.slice(body.places.expiryDate.start, body.places.expiryDate.end), '04/06/2027');
  for (const bad of [{}, { text: 'a'.repeat(10_001) }]) {
    assert.equal((await owner.post('/paper-readings', bad)).status, 400);
  }
});

test('a PDF is read by its positions, also on its side, while photos hold the other lane', async () => {
  const files = [await upload(await coverNote()), await upload(await coverNote(90))];
  const letGo = fillLane('heavy', owner, 8);
  // As when a second page still waits to be drawn there.
  await server.app.db.updateTable('files').set({ previewProblem: 'pdf_preparing' }).execute();
  const [upright, sideways] = [(await ask(files[0])).body, (await ask(files[1])).body];
  await letGo();
  assert.deepEqual([factsOf(upright), upright.turn], [FACTS, 0]);
  assertCovers(upright.places.expiryDate, [EXPIRY_X, EXPIRY_Y]);
  assert.deepEqual([factsOf(sideways), sideways.turn], [FACTS, 270]);
  assertCovers(sideways.places.expiryDate, [1 - EXPIRY_Y, EXPIRY_X]);
});

test('a small, dim photo on its side is read, and so is a tilted scan that is upside down', async () => {
  const page = await (await pictureOf(await coverNote())).resize(800).toBuffer();
  const photo = await read(await sharp(page).rotate(270).linear(0.5, 20).jpeg().toBuffer());
  assert.deepEqual([factsOf(photo), photo.turn], [FACTS, 90]);
  assertCovers(photo.places.expiryDate, [EXPIRY_Y, 1 - EXPIRY_X]);

  const tilted = await sharp(page).rotate(184, { background: 'white' }).jpeg().toBuffer();
  const scan = await read(await pdfOf((pdf) => pdf.image(tilted, 0, 0, { fit: [400, 300] })));
  assert.deepEqual([factsOf(scan), scan.turn], [FACTS, 180]);
});

test('what cannot be read says why', async () => {
  const blank = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'grey' } })
      .png()
      .toBuffer();
  const ofText = (text) => owner.create('/paper-readings', { text });
  const cases = [
    ['no_text', await read(await blank(300, 400))],
    ['no_text', await read(await blank(1, 900))],
    ['no_text', await ofText('')],
    ['pdf_locked', await read(await samplePdf({ userPassword: 'sample' }))],
    ['pdf_damaged', await read((await samplePdf()).subarray(0, 200))],
    ['other_language', await ofText('Votre contrat est valable depuis le 04/06/2027')],
    [null, await ofText('Habari za asubuhi, karibu sana')],
  ];
  for (const [problem, body] of cases) {
    assert.deepEqual(factsOf(body), [null, null, null, null, problem]);
  }
});

test('a full queue is refused, but a reading that was done is given again with no work', async () => {
  const [done, fresh] = [await upload(await coverNote()), await upload(await coverNote())];
  const first = await ask(done);
  const letGo = fillLane('quick', owner, 8);
  const [again, refused] = [await ask(done, await server.signIn(owner)), await ask(fresh)];
  await letGo();
  assert.deepEqual(again.body, first.body);
  assert.deepEqual([refused.status, refused.body.reason], [503, 'reading_queue_full']);
  assert.deepEqual(factsOf((await ask(fresh)).body), FACTS);
  assert.equal((await ask(done, await server.signUp())).status, 404);
});

test('an account has 200 readings an hour, and asking twice counts once', async () => {
  const account = await server.signUp();
  const { url } = await upload(await samplePdf({ userPassword: 'sample' }), account);
  const row = await server.app.files.findReadable(account.user.id, url.split('/').at(-1));
  const copies = Array.from({ length: 200 }, (_, at) => ({ ...row, id: `copy-${at}` }));
  await server.app.db.insertInto('files').values(copies).execute();
  for (const { id } of copies) {
    const replies = await Promise.all([1, 2].map(() => ask({ url: `/files/${id}` }, account)));
    assert.deepEqual([replies[0].status, replies[1].status], [200, 200]);
  }
  const { status, body, headers } = await ask({ url }, account);
  assert.deepEqual([status, body.reason], [429, 'too_many_readings']);
  assert.ok(headers['retry-after'] > 0 && body.message.includes('200'));
});

test('nothing that was read is logged or stored', async () => {
  await owner.create('/paper-readings', { text: SMS });
  assert.deepEqual(factsOf(await read(await coverNote())), FACTS);
  assert.ok(logged.some((line) => line.includes('/paper-readings')));
  assert.doesNotMatch(logged.join(), /ZAWADI|123 ?ABC|itaisha|Sep-202|2027-09-03/i);
  assert.deepEqual((await owner.create('/me/sync', {})).changes, []);
});

test('a server that closes under a reading asks for another try, and logs no error', async () => {
  const errors = [];
  const closing = await startTestServer({ logStream: { write: (line) => errors.push(line) } });
  const account = await closing.signUp();
  const fileUrl = await uploadPhoto(account);
  const { inTurn } = closing.app;
  const begun = new Promise((resolve) => {
    closing.app.inTurn = (...job) => {
      resolve();
      return inTurn(...job);
    };
  });
  const reading = account.post('/paper-readings', { fileUrl });
  await begun;
  await closing.close();
  assert.deepEqual([(await reading).status, errors], [503, []]);
});
