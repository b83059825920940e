import { z } from 'zod';
import { boolean, number, string, stringOrNull, strings } from '../../answers.js';
import { NOTIFICATION_SWITCHES } from './users.js';

export const userAnswer = z.object({
  id: string,
  displayName: stringOrNull,
  phone: stringOrNull,
  email: stringOrNull,
  language: string,
  roles: strings,
  lastRole: stringOrNull,
  reminderLeadDays: number,
  ...Object.fromEntries(NOTIFICATION_SWITCHES.map((name) => [name, boolean])),
  createdAt: string,
});

export const tokensAnswer = z.object({ accessToken: string, refreshToken: string });

export const codeSentAnswer = z.object({ delivery: z.enum(['sms', 'email', 'terminal']) });
