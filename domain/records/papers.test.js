import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { paperEdits, renewalOf } from './paperEdits.js';
import {
  missingPapers,
  mostUrgentFirst,
  paperSeries,
  paperStanding,
  suggestedExpiries,
} from './papers.js';
import { placePaper } from './paperPlace.js';

const TODAY = '2027-01-06';
const day = (offset) => (offset === null ? null : addDays(TODAY, offset));
const paper = (id, from, to, more) => ({
  id,
  type: 'insurance',
  seriesId: 'line',
  issueDate: day(from),
  expiryDate: day(to),
  createdAt: '2020-01-01T09:00:00.000Z',
  ...more,
});
const seriesOn = (offset, papers) => paperSeries(papers, { today: day(offset) })[0];
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });

const lines = fc
  .array(fc.tuple(fc.integer({ min: -40, max: 40 }), fc.nat(25)), { minLength: 1, maxLength: 5 })
  .map((spans) => spans.map(([from, length], index) => paper(`p${index}`, from, from + length)));
const covers =
  (date) =>
  ({ issueDate, expiryDate }) =>
    issueDate <= date && date <= expiryDate;

test('whenever some paper is in force, one in force is shown, and the days left are all covered', () => {
  holds(lines, (papers) => {
    const { shown, state, daysLeft } = seriesOn(0, papers);
    const inForce = papers.some(covers(TODAY));
    assert.equal(covers(TODAY)(shown), inForce);
    assert.equal(state === 'current' || state === 'expiring', inForce);
    if (!inForce) return;
    for (let ahead = 0; ahead <= daysLeft + 1; ahead += 1) {
      assert.equal(papers.some(covers(day(ahead))), ahead <= daysLeft);
    }
  });
});

test('the gaps are exactly the uncovered days between two papers', () => {
  holds(lines, (papers) => {
    const { gaps } = seriesOn(0, papers);
    for (let offset = -41; offset <= 66; offset += 1) {
      const date = day(offset);
      const isBetween =
        papers.some(({ expiryDate }) => expiryDate < date) &&
        papers.some(({ issueDate }) => issueDate > date);
      assert.equal(
        gaps.some(({ from, to }) => from <= date && date <= to),
        isBetween && !papers.some(covers(date)),
      );
    }
  });
});

test('the order in which papers reach a phone changes nothing', () => {
  holds(lines, (papers) => assert.deepEqual(seriesOn(0, papers.toReversed()), seriesOn(0, papers)));
});

test('renewed early, the old paper is shown to its last day, with or without an issue date', () => {
  for (const start of [10, null]) {
    const papers = [paper('old', -355, 9), paper('new', start, 374)];
    const shownOn = (offset) => seriesOn(offset, papers).shown.id;
    assert.deepEqual([0, 9, 10].map(shownOn), ['old', 'old', 'new']);
    assert.deepEqual([seriesOn(0, papers).state, seriesOn(0, papers).gaps], ['current', []]);
  }
});

test('a paper is expiring from its lead days, valid on its last day, and expired the day after', () => {
  const states = [-15, -14, 0, 1].map((offset) => seriesOn(offset, [paper('a', null, 0)]).state);
  assert.deepEqual(states, ['current', 'expiring', 'expiring', 'expired']);
  assert.equal(seriesOn(0, [paper('a', 1, 30)]).state, 'upcoming');
});

test('a licence that was handed on to a driver says nothing of the vehicle', () => {
  for (const to of [-1, null]) {
    const licence = { type: 'licence', preset: 'driving_licence', handedOn: true };
    const { state, undated } = seriesOn(0, [paper('a', null, to, licence)]);
    assert.deepEqual([state, undated], ['stored', []]);
  }
});

test('a replaced registration card gives way to the new one', () => {
  const card = { type: 'registration' };
  const { shown, state } = seriesOn(0, [
    paper('a', -900, null, card),
    paper('b', null, null, card),
  ]);
  assert.deepEqual([shown.id, state], ['b', 'current']);
});

test('LATRA is asked of commercial vehicles, and the road licence of Zanzibar plates alone', () => {
  const documents = ['insurance', 'inspection', 'registration', 'licence'].map((type) => ({
    type,
  }));
  const missing = (plate, use) =>
    missingPapers({ vehicle: { plate, use }, documents }).map(({ preset }) => preset);
  assert.deepEqual(missing('T123ABC', 'private'), []);
  assert.deepEqual(missing('ZAWADI', 'private'), []);
  assert.deepEqual(missing('T123ABC', 'commercial'), ['latra_licence']);
  assert.deepEqual(missing('Z123AB', 'private'), ['zanzibar_road_licence']);
});

test('vehicles are ordered expired, soonest to expire, gap ahead, papers missing, current', () => {
  const rest = ['inspection', 'registration'].map((type) =>
    paper(type, null, 300, { type, seriesId: null }),
  );
  const cases = {
    A: [paper('a', null, 200), ...rest],
    B: [],
    C: [paper('a', null, 60), paper('b', 70, 400)],
    D: [paper('a', null, 12)],
    E: [paper('a', null, 2)],
    F: [paper('a', null, -1)],
  };
  const standings = Object.entries(cases).map(([plate, documents]) =>
    paperStanding({ vehicle: { plate }, documents, access: { role: 'owner' } }, { today: TODAY }),
  );
  assert.equal(
    mostUrgentFirst(standings)
      .map(({ vehicle }) => vehicle.plate)
      .join(''),
    'FEDCBA',
  );
});

test('a suggested expiry is the day before the anniversary', () => {
  const dates = (type, preset, issueDate) =>
    suggestedExpiries({ type, preset, issueDate }).map(({ date }) => date);
  assert.deepEqual(dates('insurance', null, '2026-08-31'), [
    '2027-08-30',
    '2027-02-28',
    '2026-11-30',
    '2026-09-30',
  ]);
  assert.deepEqual(dates('licence', 'driving_licence', '2027-03-01'), ['2032-02-29']);
  assert.deepEqual(dates('registration', 'registration_card', TODAY), []);
});

test('a renewal starts after the old paper, or today if that has ended', () => {
  const startAfter = (to) => renewalOf(paper('a', null, to), TODAY).issueDate;
  assert.deepEqual([9, 0, -30, null].map(startAfter), [day(10), day(1), TODAY, TODAY]);
});

test('after any removals and additions, a paper has the form’s files in the form’s order', () => {
  const before = { id: 'doc', fileUrl: 'front' };
  const pages = [1, 2, 5].map((position) => ({
    id: `p${position}`,
    position,
    fileUrl: `page${position}`,
  }));
  const filesBefore = [before, ...pages];
  holds(fc.subarray(filesBefore), fc.nat(3), (kept, count) => {
    const files = [
      ...kept,
      ...Array.from({ length: count }, (_, index) => ({ uri: `new${index}` })),
    ];
    const [document, ...edits] = paperEdits({ documentId: 'doc', files, before, filesBefore });
    const after = [
      ...pages.filter(({ id }) => !edits.some(({ recordId }) => recordId === id)),
      ...edits.filter(({ file }) => file).map(({ fields, file }) => ({ ...fields, ...file })),
    ].sort((a, b) => a.position - b.position);
    const names = (list) => list.flatMap(({ uri, fileUrl }) => uri ?? fileUrl ?? []);
    assert.deepEqual(names([document.file ?? document.fields, ...after]), names(files));
  });
});

const standingOf = (documents, offset = 0) =>
  paperStanding({ vehicle: {}, documents }, { today: day(offset) });
const entered = (offset) => ({ createdAt: `${day(offset)}T09:00:00.000Z` });

test('a missing date is asked for until a later paper gives one, which last year’s does not', () => {
  const photo = paper('photo', null, null, entered(-2));
  const asked = (...others) => standingOf([photo, ...others]).series[0].undated.length;
  assert.equal(standingOf([photo, paper('old', null, 200, entered(-9))]).concern, 'undated');
  assert.equal(asked(paper('lastYear', -400, -35, entered(-1))), 1);
  assert.equal(asked(paper('new', null, 200, entered(-1))), 0);
});

test('with no date a registration card is valid, and a paper of no known kind is only stored', () => {
  const seen = (type, preset) => {
    const { series, concern } = standingOf([paper('a', null, null, { type, preset })]);
    return `${series[0].state} ${concern}`;
  };
  assert.equal(seen('registration'), 'current current');
  assert.equal(seen('other'), 'stored current');
  assert.equal(seen('other', 'fire_extinguisher'), 'undated undated');
});

test('two licences run together only when one renews the other, whatever it is called', () => {
  const licence = (id, to, more) =>
    paper(id, null, to, { type: 'licence', preset: 'driving_licence', seriesId: null, ...more });
  const concernWith = (more) => standingOf([licence('a', 5), licence('b', 900, more)]).concern;
  assert.equal(concernWith(), 'expiring');
  assert.equal(concernWith({ seriesId: 'a', title: 'New' }), 'current');
  assert.equal(concernWith({ seriesId: 'a', preset: null }), 'current');
  assert.equal(concernWith({ seriesId: 'a', preset: 'latra_licence' }), 'expiring');
});

test('the form asks whether a paper replaces another only when the other would outlast it', () => {
  const asked = (from, to) =>
    placePaper([paper('a', -100, 200)], paper('new', from, to), { today: TODAY }).replaceable?.id;
  assert.equal(asked(0, 90), 'a');
  for (const [from, to] of [
    [201, 560],
    [null, 200],
    [-460, -101],
    [0, null],
  ]) {
    assert.equal(asked(from, to), undefined);
  }
});

test('two papers that each replace the other both stand', () => {
  const papers = [
    paper('a', null, 50, { replacesId: 'b' }),
    paper('b', null, 90, { replacesId: 'a' }),
  ];
  assert.equal(seriesOn(0, papers).daysLeft, 90);
});
