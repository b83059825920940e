import { z } from 'zod';
import { fileUrl } from '../../../domain/fields.js';
import { invalid } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { number, numberOrNull, stringOrNull } from '../../answers.js';
import { fileIdOf } from '../files/files.js';
import { fileReader } from './fileReader.js';
import { readText } from './reading.js';

const MAX_TEXT_LENGTH = 10_000;

const placeInText = z.object({ start: number, end: number });
const placeOnPage = z.object({ page: number, x: number, y: number, width: number, height: number });
const schema = {
  summary: 'What a stored file or a text says about a paper. Nothing is stored',
  body: z.object({ fileUrl: fileUrl.optional(), text: z.string().max(MAX_TEXT_LENGTH).optional() }),
  response: {
    200: z.object({
      type: stringOrNull,
      preset: stringOrNull,
      issueDate: stringOrNull,
      expiryDate: stringOrNull,
      number: stringOrNull,
      issuer: stringOrNull,
      plate: stringOrNull,
      make: stringOrNull,
      model: stringOrNull,
      year: numberOrNull,
      chassisNumber: stringOrNull,
      premiumTzs: numberOrNull,
      holderName: stringOrNull,
      places: z.record(z.union([placeOnPage, placeInText])),
      turn: number,
      problem: stringOrNull,
    }),
  },
};

export default async function paperReadings(app) {
  const readFile = fileReader(app);

  app.post('/paper-readings', { schema }, async (request, reply) => {
    const { userId, body } = request;
    const today = dateInTanzania(app.clock.now());
    if (body.fileUrl === undefined) {
      if (body.text === undefined) throw invalid({ fileUrl: 'required' });
      return readText(body.text, today);
    }
    const file = await app.files.findReadable(userId, fileIdOf(body.fileUrl));
    return readFile(file, today, request, reply);
  });
}
