import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import en from '../locales/en/fields.js';
import { addDays, addMonths, daysBetween, readDate } from './dates.js';
import { formatKm, readKilometres } from './distance.js';
import * as field from './fields.js';
import { formatDate } from './formatDate.js';
import { formatMoney, MAX_TZS, readMoney } from './money.js';
import { formatPlate } from './plate.js';
import { dateInTanzania, swahiliTime } from './time.js';

const cases = JSON.parse(readFileSync(new URL('cases/typed-values.json', import.meta.url)));
const seeded = { seed: 2027, numRuns: 300 };
const anyDate = fc.integer({ min: 0, max: 30_000 }).map((days) => addDays('1970-01-01', days));

const more = {
  phone: [
    ['00255754123456', '+255754123456'],
    ['\u202a+255 754 123 456\u202c', '+255754123456'],
    ['022 212 3456', null],
  ],
  money: [
    ['Sh15,000', 15000],
    ['TSh95,000.00', 95000],
    ['15,000 TZS', 15000],
    ['Tsh. 1,500,000/=', 1500000],
    ['1.5m', 1500000],
    ['laki 2.5', 250000],
    ['85\u00a0000', 85000],
    [85000, 85000],
    [99.5, null],
    ['1,2345', null],
    ['0.500', null],
    ['85,000,00', null],
    ['KSh 500', null],
    ['(500)', null],
    ['1.500k', null],
  ],
  odometer: [
    ['120000.0', 120000],
    ['128k', 128000],
    ['80,000 miles', null],
    ['128,40', null],
    ['128400.00', 128400],
  ],
  date: [
    ['2026-09-02 09:00:00', '2026-09-02'],
    ['Thu, 5th March 2026', '2026-03-05'],
    ['05032026', '2026-03-05'],
    ['1 Ago 2026', '2026-08-01'],
    ['2026/3/5', '2026-03-05'],
    ['5 Ma 2026', null],
    ['3/2026', null],
    ['7/18/2026', null],
  ],
};
const schemas = { ...field, odometer: field.kilometres };

for (const kind of ['plate', 'phone', 'email', 'money', 'odometer', 'date']) {
  test(`${kind} is read as people type it, or refused with its cause`, () => {
    for (const [input, expected] of [...cases[kind], ...(more[kind] ?? [])]) {
      const { data = null, error } = schemas[kind].safeParse(input);
      assert.equal(data, expected, `input ${JSON.stringify(input)}`);
      if (error) assert.ok(en.errors[error.issues[0].message], error.issues[0].message);
    }
  });
}

test('months clamp, and the day and the clock are Tanzanian', () => {
  for (const [date, expected] of cases.sixMonthsAfter) assert.equal(addMonths(date, 6), expected);
  for (const [now, expected] of cases.todayInTanzania) assert.equal(dateInTanzania(now), expected);
  for (const [time, expected] of cases.swahiliTime) assert.equal(swahiliTime(time), expected);
});

test('what the app shows reads back as the same value', () => {
  const shown = [anyDate, fc.constantFrom('en', 'sw'), fc.nat(MAX_TZS), fc.nat(5_000_000)];
  const readsBack = (date, language, amount, km) => {
    assert.equal(readDate(formatDate(date, language)).value, date);
    assert.equal(readMoney(formatMoney(amount)).value, amount);
    assert.equal(readKilometres(formatKm(km)).value, km);
  };
  fc.assert(fc.property(...shown, readsBack), seeded);
  assert.equal(formatPlate('T12CD34'), 'T 12 CD 34');
});

for (const zone of ['America/Los_Angeles', 'Pacific/Auckland', 'America/Sao_Paulo', 'UTC']) {
  test(`date arithmetic is the same in ${zone}`, () => {
    process.env.TZ = zone;
    const addsExactly = (date, days) => daysBetween(date, addDays(date, days)) === days;
    fc.assert(fc.property(anyDate, fc.integer({ min: -400, max: 400 }), addsExactly), seeded);
  });
}

test('invisible characters in a pasted value change nothing', () => {
  const pasted = [
    [field.phone, '+255 754 123 456'],
    [field.businessPhone, '022 212 3456'],
    [field.email, 'asha@example.com'],
    [field.plate, 'T 123 ABC'],
    [field.money, 'TSh 150,000'],
    [field.kilometres, '128,400 km'],
    [field.date, '05/03/2026'],
    [field.leadDays, '30'],
    [field.optional(field.money), ''],
  ];
  for (const [schema, clean] of pasted) {
    for (const mark of '\u2066\u2069\u200b\u200e\u2060\ufeff\u00ad\u202a') {
      const marked = ['', ...clean, ''].join(mark);
      assert.equal(schema.parse(marked), schema.parse(clean), JSON.stringify(marked));
    }
  }
  assert.equal(readMoney('\u2066150,000\u2069').value, 150_000);
});
