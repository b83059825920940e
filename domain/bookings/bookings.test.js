import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_SCHEDULE } from '../garages/hours.js';
import { HOUR, instantInTanzania, later, MINUTE } from '../time.js';
import { completionFieldsFor } from './fields.js';
import { addQuote, answerQuote, completionObstacle, pendingQuote, quoteFields } from './quotes.js';
import { daysAhead, peakUse, slotObstacle, slotsOn } from './slots.js';
import { bookingStatuses, moveObstacle } from './statuses.js';

const DATE = '2027-01-07';
const MIDNIGHT = instantInTanzania(DATE, '00:00');
const at = (minutes) => later(MIDNIGHT, minutes * MINUTE);
const check = (property) => fc.assert(property, { seed: 11 });

const span = fc
  .tuple(fc.integer({ min: 24, max: 72 }), fc.integer({ min: 1, max: 16 }))
  .map(([from, length]) => ({ start: at(15 * from), end: at(15 * (from + length)) }));

test('each party may make these moves and no others', () => {
  const movesOf = (party) =>
    bookingStatuses.statuses.flatMap((from) =>
      bookingStatuses.movesFor(from, [party]).map((to) => `${from}>${to}`),
    );
  const work = [
    'accepted>in_progress',
    'in_progress>awaiting_parts',
    'in_progress>completed',
    'awaiting_parts>in_progress',
  ];
  const answers = ['requested>accepted', 'requested>declined'];
  const callOffs = ['accepted', 'in_progress', 'awaiting_parts'].map((from) => `${from}>cancelled`);
  assert.deepEqual(movesOf('owner'), ['requested>cancelled']);
  assert.deepEqual(movesOf('mechanic'), work);
  assert.deepEqual(movesOf('provider').sort(), [...answers, ...work, ...callOffs].sort());
});

test('an owner cancels until exactly two hours before, and a garage accepts until the start', () => {
  const booking = { status: 'requested', slotStart: at(600) };
  const obstacle = (to, millis) => moveObstacle(booking, to, later(booking.slotStart, millis));
  assert.equal(obstacle('cancelled', -2 * HOUR), null);
  assert.equal(obstacle('cancelled', 1 - 2 * HOUR), 'too_late_to_cancel');
  assert.equal(obstacle('accepted', -1), null);
  assert.equal(obstacle('accepted', 0), 'booking_lapsed');
});

test('peak use equals a count at every quarter of an hour', () => {
  const quarters = Array.from({ length: 96 }, (_, index) => at(15 * index));
  const covers = (moment) => (hold) => hold.start <= moment && moment < hold.end;
  check(
    fc.property(fc.array(span, { maxLength: 20 }), span, (holds, window) => {
      const moments = quarters.filter((moment) => covers(moment)(window));
      const counts = moments.map((moment) => holds.filter(covers(moment)).length);
      assert.equal(peakUse(holds, window), Math.max(...counts));
    }),
  );
});

test('taking only offered slots never overfills the bays, however the slot length changes', () => {
  const choice = fc.tuple(fc.constantFrom(30, 45, 60, 120), fc.nat());
  const [bayCount, clock] = [fc.integer({ min: 1, max: 3 }), fc.integer({ min: 0, max: 1000 })];
  check(
    fc.property(bayCount, clock, fc.array(choice, { size: 'medium' }), (bays, minute, choices) => {
      const [holds, now] = [[], at(minute)];
      for (const [slotMinutes, pick] of choices) {
        const schedule = { ...DEFAULT_SCHEDULE, bays, slotMinutes };
        const offered = slotsOn(schedule, holds, DATE, now).filter(({ free }) => free > 0);
        if (offered.length === 0) continue;
        const { start } = offered[pick % offered.length];
        assert.equal(slotObstacle(schedule, start, now), null);
        holds.push({ start, end: later(start, slotMinutes * MINUTE) });
      }
      assert.ok(peakUse(holds, { start: MIDNIGHT, end: at(1440) }) <= bays);
    }),
  );
});

test('a day can be booked until its last slot begins, unless it is closed', () => {
  const schedule = { ...DEFAULT_SCHEDULE, closedDays: ['2027-01-08'] };
  const firstDays = (minute) =>
    daysAhead(schedule, at(minute))
      .slice(0, 4)
      .map(({ isBookable }) => isBookable);
  assert.deepEqual(firstDays(16 * 60 - 1), [true, false, true, false]);
  assert.deepEqual(firstDays(16 * 60), [false, false, true, false]);
});

test('whatever is quoted and answered, no bill passes the last approved total', () => {
  const amount = fc.integer({ min: 1, max: 500 });
  const round = fc.tuple(amount, fc.constantFrom('approved', 'declined', null));
  check(
    fc.property(fc.array(round, { maxLength: 6 }), amount, (rounds, costTzs) => {
      let quotes = [];
      for (const [id, [amountTzs, status]] of rounds.entries()) {
        quotes = addQuote(quotes, { id, items: [{ amountTzs }] }, MIDNIGHT);
        assert.equal(pendingQuote(quotes).id, id);
        if (status) quotes = answerQuote(quotes, { id, status }, MIDNIGHT);
      }
      const agreed = rounds.findLast(([, status]) => status === 'approved')?.[0] ?? 0;
      const isFair = rounds.length === 0 || (rounds.at(-1)[1] !== null && costTzs <= agreed);
      const bill = { costTzs, odometerKm: 1, description: 'Work' };
      const passes = completionFieldsFor(quotes).safeParse(bill).success;
      assert.equal(passes && !completionObstacle(quotes), isFair);
    }),
  );
});

test('a quote reads amounts as typed, and its total must be one that a bill can hold', () => {
  const parse = (...amounts) =>
    quoteFields.safeParse({ items: amounts.map((amountTzs) => ({ description: 'A', amountTzs })) });
  assert.deepEqual(
    parse('85,000/=', 'elfu 25').data.items.map(({ amountTzs }) => amountTzs),
    [85_000, 25_000],
  );
  assert.equal(parse(2e9, 1).error.issues[0].message, 'too_large');
  assert.deepEqual(parse('nyingi').error.issues[0].path, ['items', 0, 'amountTzs']);
});
