// A request whose reply is lost may have arrived. If the user then changes a value and sends it
// again, the server refuses with `already_received`, and the user chooses which values stand.
import { isOutcomeUnknown, noAnswer } from './ApiError.js';

const isSame = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
const isReceived = (error) => error.reason === 'already_received';

/** Requests of one key are tries at the same thing, so sending an earlier one again does no harm. */
const keyOf = ({ method, path, body }) =>
  [method, path, body?.id, body?.subjectId, body?.status].join();

const changedNames = (before, now) =>
  Object.keys({ ...before, ...now }).filter((name) => !isSame(before[name], now[name]));

/**
 * `send(request)` gives the answer's body. `memory` has `get()` and `set(attempt)`, an attempt being
 * `{ key, id, unsure, correcting, replacing, replaced }`; the last two are the query that makes
 * each of its tries replace a job, and the attempt that made that job.
 * `besides` names fields that the user did not choose, such as a
 * price shown. `correctionFor(case)` gives one of corrections.js, if the first result can be changed,
 * and `ask(case, correction)` whether to do so, or 'both'.
 * A case is `{ request, first, arrived, names }`.
 */
export async function sendRepeatable(given, { send, memory, besides = [], correctionFor, ask }) {
  const { body, replacing } = given;
  const key = keyOf(given);
  const last = memory.get();
  const replaced = replacing && { ...last, correcting: null };
  const before = last?.key === key ? last : { key, id: body?.id, unsure: [], replacing, replaced };
  const request = before.replacing ? { ...given, params: before.replacing } : given;
  const others = before.unsure.filter((earlier) => !isSame(earlier, body));
  const namesAgainst = (arrived) =>
    changedNames(arrived, body).filter((name) => !besides.includes(name));

  async function findArrived(refusal) {
    for (const arrived of others) {
      try {
        return { arrived, first: await send({ ...request, body: arrived }) };
      } catch (error) {
        if (!isReceived(error)) throw error;
      }
    }
    throw refusal;
  }

  async function correct(found) {
    await memory.set({ ...before, correcting: found });
    try {
      return await correctionFor({ ...found, request }).apply({ ...found, request }, send);
    } catch (error) {
      const isRefused = error.status >= 400 && !isOutcomeUnknown(error);
      if (isRefused && memory.get()?.key === key) await memory.set({ ...before, correcting: null });
      throw error;
    }
  }

  // A correction that got no answer may stand already, so it is finished and not asked about again.
  if (before.correcting) {
    const { arrived, names } = before.correcting;
    return correct({
      ...before.correcting,
      names: [...new Set([...names, ...namesAgainst(arrived)])],
    });
  }

  await memory.set({ ...before, unsure: [...others, body] });
  try {
    return await send(request);
  } catch (error) {
    if (isOutcomeUnknown(error)) throw error;
    // A conflict shows that no try of a replacement has arrived, so the first job is still the one.
    const neverArrived = before.unsure.length === 0 || error.status === 409;
    await memory.set((neverArrived && !isReceived(error) && before.replaced) || before);
    // This try never left the phone, but an earlier one did.
    if (error.reason === 'offline' && before.unsure.length > 0) throw noAnswer();
    if (!isReceived(error)) throw error;

    const { arrived, first } = await findArrived(error);
    const found = { arrived, first, names: namesAgainst(arrived) };
    if (found.names.length === 0) return first;
    const correction = correctionFor({ ...found, request });
    const answer = await ask({ ...found, request }, correction);
    if (answer === 'both') return request.anew();
    return correction && answer ? correct(found) : first;
  }
}
