import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { textsIn } from '../../texts.js';
import { fitOneSms, septetsIn } from './smsText.js';

test('typographic marks and accents become their nearest GSM characters', () => {
  assert.equal(fitOneSms('Ng’ombe – “Bima”\u00a0ñ ç 🚗 车…'), 'Ng\'ombe - "Bima" ñ c ?...');
  assert.equal(fitOneSms('€'.repeat(81)), `${'€'.repeat(78)}...`);
  assert.equal(fitOneSms('a'.repeat(160)).length, 160);
});

test('any text fits one SMS, and fitting it again changes nothing', () => {
  const texts = fc.string({
    unit: fc.oneof(fc.constantFrom(...'a [€'), fc.string({ unit: 'binary', maxLength: 1 })),
    maxLength: 400,
    size: 'max',
  });
  const fits = (text) => {
    const sms = fitOneSms(text);
    assert.ok(septetsIn(sms) <= 160);
    assert.equal(fitOneSms(sms), sms);
  };
  fc.assert(fc.property(texts, fits), { seed: 1 });
});

test('the code messages need no cutting in either language', () => {
  for (const t of ['en', 'sw'].map(textsIn)) {
    for (const { text } of Object.values(
      t('codeMessage', { returnObjects: true, code: '123456', minutes: 10 }),
    )) {
      assert.equal(fitOneSms(text), text);
    }
  }
});
