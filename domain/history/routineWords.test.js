import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import en from '../../locales/en/fields.js';
import sw from '../../locales/sw/fields.js';
import { isRoutineKind, WORK_KINDS } from '../workKinds.js';
import { isRoutine, kindsIfRoutine } from './guessKinds.js';

const { cases } = JSON.parse(
  readFileSync(new URL('../cases/service-words.json', import.meta.url), 'utf8'),
);
const restarts = (description) => isRoutine({ kinds: [], description });

const ROUTINE = [
  'Changed engine oil and filter',
  '10,000 km service',
  'Major service at Toyota',
  'Oil + air filter',
  'OIL & FILTER CHANGE',
  'Serviced the car',
  '5W-30 oil, 4 litres',
  'Oil change, next service at 100000',
  'Brake pads and oil change',
  'Changed oil, checked brakes',
  'Regular maintenance',
  'Nimebadilisha oili na filta',
  'Nimefanya sevisi kubwa',
  'Service ya gari',
  'Matengenezo ya kawaida',
  'Kumwaga oil na kubadili plagi',
  'Gearbox oil and engine oil',
  'Service before safari',
  'Oil change - Juma Garage',
  'Oil change done today as it was due',
];
const OTHER = [
  'Injector service',
  'Serviced the brakes',
  'Service of the starter motor',
  'Towing service',
  'Service charge',
  'Service light reset',
  'Power steering oil',
  'Diff oil change',
  'Oil change gearbox',
  'Oil cooler hose',
  'Oil pressure sensor',
  'Oil filter housing gasket',
  'Topped up engine oil',
  'Added 1L oil',
  'Checked tyres, oil and water',
  'Oil and coolant top-up',
  'Service due in March',
  'Wipers, no oil change',
  'Bought oil',
  'Kuongeza oili',
  'Sevisi ya rejeta',
  'Oili inavuja',
  'Kuweka mafuta',
  'Kubadilisha mafuta ya breki',
  'Breki, sevisi ijayo km 90000',
  'Sijafanya sevisi',
  'Matengenezo ya mlango',
  'Matengenezo',
  'Service car alarm',
  'Oil filter wrench',
  'Oil change due',
  'Oil change on the gearbox',
  'Fan belt - Juma Motor Service',
];

test('only words that say a routine service was done restart the wait', () => {
  const expected = [
    ...cases.map(({ words, restarts: does }) => [words, does]),
    ...ROUTINE.map((words) => [words, true]),
    ...OTHER.map((words) => [words, false]),
    ...[en, sw].flatMap(({ work }) => WORK_KINDS.map((kind) => [work[kind], isRoutineKind(kind)])),
  ];
  assert.deepEqual(
    expected.filter(([words, does]) => restarts(words) !== does),
    [],
  );
});

test('the service or oil of a part that no list names is not routine', () => {
  const wordings = (part) => [`${part} service`, `Sevisi ya ${part}`, `${part} oil change`];
  const holds = (part) => !wordings(part).some(restarts);
  fc.assert(fc.property(fc.stringMatching(/^q[a-z]{3,8}$/), holds), { seed: 2027 });
});

test("the owner's say outweighs any words and kinds", () => {
  const record = fc.record({
    kinds: fc.subarray(WORK_KINDS, { maxLength: 3 }),
    description: fc.constantFrom(...ROUTINE, ...OTHER),
  });
  const holds = (one, routine) =>
    isRoutine({ ...one, kinds: kindsIfRoutine(one, routine) }) === routine;
  fc.assert(fc.property(record, fc.boolean(), holds), { seed: 2027 });
});
