import assert from 'node:assert/strict';
import { createBookingWorld } from '../samples/bookings.js';
import { serverFor } from './server.js';

export const worldFor = async (t, options, fields) =>
  createBookingWorld(await serverFor(t, options), fields);

/** `code` is the reason, or for bad input the problem of its first field. */
export async function assertRefused(reply, status, code) {
  const { status: given, body } = await reply;
  const problem = body.reason === 'invalid' ? Object.values(body.fields)[0] : body.reason;
  assert.deepEqual([given, problem], [status, code]);
}

export const noticeTypes = async (account) =>
  (await account.must('GET', '/notices')).items.map(({ type }) => type);

export const idsAt = async (account, url) =>
  (await account.must('GET', url)).items.map(({ id }) => id);
