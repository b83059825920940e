import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTime } from './readTime.js';

test('reads times as people type them', () => {
  const cases = {
    '14:30': '14:30',
    ' 1430 ': '14:30',
    830: '08:30',
    8.05: '08:05',
    9: '09:00',
    '2:30 pm': '14:30',
    '12am': '00:00',
    '12 P.M.': '12:00',
  };
  for (const [typed, value] of Object.entries(cases)) assert.deepEqual(readTime(typed), { value });
});

test('refuses what is no time, and the Swahili clock, which is six hours off', () => {
  for (const typed of ['', '24:00', '9:60', '9:5', '13 pm', '0 am', 'saa 2']) {
    assert.deepEqual(readTime(typed), { problem: 'clock_unclear' }, typed);
  }
});
