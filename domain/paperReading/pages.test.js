import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMonths } from '../dates.js';
import { readPaper } from './readPaper.js';

const today = '2027-01-11';
const SEEDED = { seed: 7, numRuns: 150 };
const [LETTER, LINE] = [0.008, 0.02];

/** Sets lines of text on a page: as a PDF's runs, or with a confidence as OCR's words. */
function pageOf(lines, { confidence, slope = 0 } = {}) {
  const words = lines.flatMap((line, row) =>
    [...line.matchAll(confidence ? /\S+/g : /\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      x: index * LETTER,
      y: 0.1 + row * LINE + index * LETTER * slope,
      width: text.length * LETTER,
      height: 0.012,
      confidence,
    })),
  );
  return { words };
}

const read = (lines, options) => readPaper({ pages: [pageOf(lines, options)] }, { today });

const NOTE = [
  '                    MOTOR COVER NOTE',
  'Sticker No    : 26001-20455-71802     Insurer Name   Mfano General Insurance',
  'Insured Name  ASHA MFANO                             Company Limited',
  'Date of         Date of         Date of',
  'Payment         Expiry          Commencement',
  '01-Sep-2026     03-Sep-2027     04-Sep-2026',
  'Vehicle             Make/Model     Engine No.    Chassis No.      Year of        Premium',
  'Registration No.                                                  Manufacture    (Incl.VAT)',
  'T123ABC             Toyota Vitz    1KR0000000    KSP90-0000001    2009           330,400.00',
];
const FACTS = {
  type: 'insurance',
  preset: null,
  issueDate: '2026-09-04',
  expiryDate: '2027-09-03',
  number: '26001-20455-71802',
  issuer: 'Mfano General Insurance Company Limited',
  plate: 'T123ABC',
  make: 'Toyota',
  model: 'Vitz',
  year: 2009,
  chassisNumber: 'KSP90-0000001',
  premiumTzs: 330400,
  holderName: null,
};

test('values are found beside and under their labels, in any order of words and at a tilt', () => {
  for (const options of [{}, { confidence: 0.9 }, { confidence: 0.9, slope: 0.012 }]) {
    const { words } = pageOf(NOTE, options);
    fc.assert(
      fc.property(fc.shuffledSubarray(words, { minLength: words.length }), (shuffled) => {
        const reading = readPaper({ pages: [{ words: shuffled }] }, { today });
        assert.deepEqual(reading, { ...FACTS, places: reading.places });
      }),
      { ...SEEDED, numRuns: 5 },
    );
  }
});

test('a place is the value’s box on its page, or its offsets in a text', () => {
  const { places } = readPaper({ pages: [{ words: [] }, pageOf(NOTE)] }, { today });
  const { page, x, y, width } = places.expiryDate;
  const inLetters = [x / LETTER, (y - 0.1) / LINE, width / LETTER].map(Math.round);
  assert.deepEqual([page, ...inLetters], [2, 16, 5, 11]);

  const text = 'Habari.\r\n\r\n  *Bima ya gari*   T 123 ABC itaisha:03/09/2027.';
  const { plate, expiryDate } = readPaper({ text }, { today }).places;
  assert.equal(text.slice(plate.start, plate.end), 'T 123 ABC');
  assert.equal(text.slice(expiryDate.start, expiryDate.end), '03/09/2027');
});

test('a date that wraps in its column is put together from that column', () => {
  const { issueDate, expiryDate } = read([
    'COVER NOTE',
    'Receipt       Inception    Previous policy   Date of      Date',
    'date          date         expiry            expiry       printed',
    '28 December   2 January    1 January         1 January    5 January',
    '2026          2027         2027              2028         2027',
  ]);
  assert.deepEqual([issueDate, expiryDate], ['2027-01-02', '2028-01-01']);
  const wrapped = ['COVER NOTE', 'Period   From 18-Oct-2026 To 17-Oct-   Agent', '         2027'];
  assert.equal(read(wrapped).expiryDate, '2027-10-17');
});

test('an expiry that OCR doubts needs something to bear it out', () => {
  const expiryOf = (...lines) => read(['COVER NOTE', ...lines], { confidence: 0.55 }).expiryDate;
  assert.equal(expiryOf('Expiry date 03/09/2027'), null);
  assert.equal(expiryOf('From 04/09/2026 To 03/03/2027'), null);
  assert.equal(expiryOf('From 05/09/2026 To 05/09/2027'), null);
  assert.equal(expiryOf('From 04/09/2026 To 03/09/2027'), '2027-09-03');
  assert.equal(expiryOf('Fnxm 04/09/2026', 'Unxl 03/09/2027'), '2027-09-03');
  assert.equal(expiryOf('Expiry date 03/09/2027', 'Valid until 3 Sep 2027'), '2027-09-03');
});

test('a number or a plate that OCR doubts is left out', () => {
  const lines = ['COVER NOTE', 'Sticker No 26001-20455-71802', 'Vehicle T 224 DOR'];
  const { number, plate } = read(lines, { confidence: 0.6 });
  assert.deepEqual([number, plate], [null, null]);
});

const MONTHS = 'Januari February Machi Apr Mei June Jul Agosti Sept October Nov Desemba'.split(' ');
const SPELLINGS = [
  (y, m, d) => `${d}/${m}/${y}`,
  (y, m, d) => `${+d}.${+m}.${y}`,
  (y, m, d) => `${y}-${m}-${d} 23:59:59`,
  (y, m, d) => `${d}-${MONTHS[m - 1].slice(0, 3)}-${y.slice(2)}`,
  (y, m, d) => `${+d} ${MONTHS[m - 1]} ${y}`,
  (y, m, d) => `${MONTHS[m - 1]} ${+d}, ${y}`,
];
const WORDINGS = [
  (from, to) => `Cover Period From ${from} To ${to}`,
  (from, to) => `Expiry date: ${to}\nStart date: ${from}`,
  (from, to) => `Inaanza tarehe ${from} na itaisha tarehe ${to}.`,
  (from, to) => `Valid ${from} - ${to}`,
];
const anyDay = fc.integer({ min: -700, max: 30 }).map((days) => addDays(today, days));
const lastDay = (start, months) => addDays(addMonths(start, months), -1);

test('any period is read in any spelling and wording, whatever other date is near', () => {
  const papers = fc.record({
    start: anyDay,
    other: anyDay,
    months: fc.constantFrom(1, 3, 6, 12),
    spelling: fc.constantFrom(...SPELLINGS),
    wording: fc.constantFrom(...WORDINGS),
    label: fc.constantFrom('Printed', 'Paid on', 'Date of issue:', 'Tarehe ya malipo', ''),
  });
  fc.assert(
    fc.property(papers, ({ start, other, months, spelling, wording, label }) => {
      const write = (date) => spelling(...date.split('-'));
      const end = lastDay(start, months);
      const text = `COVER NOTE\n${wording(write(start), write(end))}\n${label} ${write(other)}`;
      const { issueDate, expiryDate } = readPaper({ text }, { today });
      assert.deepEqual([issueDate, expiryDate], [start, end]);
    }),
    {
      ...SEEDED,
      examples: [
        [
          {
            start: today,
            other: '2027-02-10',
            months: 3,
            spelling: SPELLINGS[0],
            wording: WORDINGS[3],
            label: '',
          },
        ],
      ],
    },
  );
});

test('a character that OCR lost or split off never makes another expiry', () => {
  const slips = fc.record({
    start: anyDay,
    spelling: fc.constantFrom(...SPELLINGS),
    at: fc.nat(10),
    slip: fc.constantFrom(...['', ' ', '?'].map((put) => () => put), (char) => `${char} `),
  });
  fc.assert(
    fc.property(slips, ({ start, spelling, at, slip }) => {
      const end = lastDay(start, 12);
      const [from, to] = [start, end].map((date) => spelling(...date.split('-')));
      const spoiled = to.slice(0, at) + slip(to[at] ?? '') + to.slice(at + 1);
      const lines = ['COVER NOTE', `From ${from} To ${spoiled}`];
      assert.ok([end, null].includes(read(lines, { confidence: 0.8 }).expiryDate), lines[1]);
    }),
    { ...SEEDED, numRuns: 400 },
  );
});

test('any jumble gives a reading in order, with a place for each fact', () => {
  const pieces = fc.oneof(
    fc.constantFrom(...NOTE.join('  ').split(/ {2,}/), '\n', '  ', ':', 'To', 'From', '|', '*'),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 60, size: 'max' }), (jumble) => {
      const text = jumble.join(' ');
      const lines = text.split('\n');
      for (const reading of [
        readPaper({ text }, { today }),
        read(lines),
        read(lines, { confidence: 0.9 }),
      ]) {
        const { places, ...facts } = reading;
        const given = Object.keys(facts).filter((field) => facts[field] !== null);
        assert.deepEqual(Object.keys(places), given);
        assert.ok(Object.values(places).flatMap(Object.values).every(Number.isFinite));
        assert.ok(!(facts.issueDate && facts.expiryDate < facts.issueDate));
      }
    }),
    SEEDED,
  );
});

test('a long number is read whole or not at all', () => {
  const numberIn = (number) => read(['MOTOR COVER NOTE', `Policy No: ${number}`]).number;
  assert.equal(numberIn('1234567890'.repeat(3)), '1234567890'.repeat(3));
  assert.ok(!numberIn('1234567890'.repeat(7)));
});
