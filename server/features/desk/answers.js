import { z } from 'zod';
import { boolean, number, string, stringOrNull, strings } from '../../answers.js';

export const accountAnswer = z.object({
  id: string,
  displayName: stringOrNull,
  phone: stringOrNull,
  email: stringOrNull,
  formerPhone: stringOrNull,
  roles: strings,
  createdAt: string,
  lastUsedAt: stringOrNull,
  suspendedAt: stringOrNull,
  newContact: z.object({ value: string, dueAt: string }).nullable(),
});

export const actAnswer = z.object({
  id: string,
  act: string,
  userId: stringOrNull,
  userName: stringOrNull,
  actorId: stringOrNull,
  actorName: stringOrNull,
  reason: stringOrNull,
  detail: stringOrNull,
  createdAt: string,
});

const channel = z.object({
  state: z.enum(['ok', 'failing', 'untried', 'off']),
  problem: stringOrNull,
  lastTryAt: stringOrNull,
  sent: number,
  waiting: number,
  failed: number,
});
const state = z.enum(['ok', 'failing']);

export const statusAnswer = z.object({
  ready: boolean,
  sms: channel,
  email: channel,
  work: z.object({ state, failing: strings }),
  disk: z.object({ state, freeBytes: number, totalBytes: number }),
  backup: z.object({ state: z.enum(['ok', 'old', 'none']), at: stringOrNull }),
});
