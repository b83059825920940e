import { randomUUID } from 'node:crypto';

const nested = (depth, wrap) => Array.from({ length: depth }).reduce(wrap, 1);

const WRONG_TYPES = [undefined, null, true, [], [null], [[]], ['a', 'a'], {}, { toString: 1 }];
const NESTED = [nested(500, (inner) => [inner]), nested(500, (inner) => ({ inner }))];
const NUMBERS = [0, -1, 1, 0.5, 1e-320, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, 1e308, -1e308];
const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '😀', 'İß\u202e\u2028', 'a\r\nb: c'],
  ...["' or 1=1 --", '%_!\\', '(*[', '../../a', '{{x}} $t(x) $&', '__proto__', 'constructor'],
  ...['NaN', 'Infinity', '1e999', '0x10', '9'.repeat(30), '99999999999', 'a'.repeat(70_000)],
];
const DAYS = [
  ...['0000-01-01', '0001-01-01', '1900-01-01', '1969-12-31', '2000-01-01', '2027-02-30'],
  ...['2028-02-29', '2027-13-01', '2099-12-31', '2100-12-31', '9999-12-31', '+275760-09-13'],
];
const TIMES = ['00:00', '23:59', '24:00', '99:99'];
const INSTANTS = DAYS.flatMap((day) => [`${day}T00:00:00+23:59`, `${day}T23:59:59.999999-23:59`]);
const OFF_THE_CLOCK = ['2027-01-07T24:00:00Z', '2027-01-07T23:59:60Z', '2027-01-07T09:00:00+99:99'];

export const BAD_VALUES = [
  ...[...WRONG_TYPES, ...NESTED, ...NUMBERS, ...TEXTS],
  ...[...DAYS, ...TIMES, ...INSTANTS, ...OFF_THE_CLOCK],
  '00000000-0000-0000-0000-000000000000',
];

/** Those that PostgreSQL refuses to store. Every run tries them wherever a schema lets them by. */
export const UNSTORABLE = ['a\0b', 2 ** 31, 1e21];

/** What a JSON schema allows at its very edges, and just beyond them. */
export function edgesOf({ enum: choices = [], minimum, maximum, maxLength, maxItems }, current) {
  return [
    ...choices,
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength ? ['w', '€', '"', '9'].map((letter) => letter.repeat(maxLength)) : []),
    ...(maxItems && current?.length ? [Array(maxItems).fill(current[0])] : []),
  ];
}

/** Ordinary values, among which most fields find one that they accept. */
export const ordinaryValues = (now) => [
  ...['Sample', 1, 5000, true, randomUUID(), now, now.slice(0, 10), '09:00'],
  ...['+255754123456', 'sample@example.com', '123456', 'T123ABC'],
];

const json = (payload) => ({ type: 'application/json', payload });
const multipart = (payload) => ({ type: 'multipart/form-data; boundary=b', payload });
const part = (disposition, content, type = 'text/csv') =>
  `--b\r\ncontent-disposition: form-data; ${disposition}\r\ncontent-type: ${type}\r\n\r\n${content}\r\n`;
const file = (content, name = 'a.csv') =>
  multipart(Buffer.from(`${part(`name="file"; filename="${name}"`, content)}--b--`, 'latin1'));

export const BAD_BODIES = [
  ...['', '{', 'null', '1', '"a"', '[]', '{"a":1e999}', '{"__proto__":{"a":1}}'].map(json),
  json('['.repeat(50_000) + ']'.repeat(50_000)),
  json(Buffer.from([0xff, 0xfe, 0])),
  { type: 'text/plain', payload: 'a' },
  { type: ';;', payload: '{}' },
  { type: 'multipart/form-data', payload: 'no boundary' },
  multipart('--b--'),
];

export const BAD_UPLOADS = [
  multipart(''),
  multipart('--b\r\nno header'),
  multipart(part('name="file"; filename="a.csv"', 'cut short')),
  multipart(`${part('name="file"', '{', 'application/json')}--b--`),
  multipart(`${part('name="__proto__"; filename="a"', 'a')}--b--`),
  multipart(`${part('name="a"', 'a').repeat(50)}--b--`),
  ...['', '\0', '\xff\xd8\xff\xe0', '\x89PNG\r\n\x1a\n', '%PDF-1.7', 'PK\x03\x04'].map((start) =>
    file(start),
  ),
  file('Date,Description,Cost\n2026-03-05,a\0b,1\n9999-99-99,"\xed\xa0\x80,1e999', '\0../%00'),
  file('Date,Description,Cost,Odometer\n0001-01-01,Oil,99999999999999999999,-1\n'),
];

export const BAD_SOCKET_MESSAGES = [
  ...BAD_BODIES.map(({ payload }) => payload.slice(0, 4000)),
  ...BAD_VALUES.map((type) => JSON.stringify({ type })).filter(({ length }) => length < 1000),
];
