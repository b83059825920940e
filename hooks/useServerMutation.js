import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { askAboutRepeat } from '../context/askAboutRepeat';
import { deviceMillis } from '../store/clock';
import { requireConnection } from '../store/connection';
import { followWrite } from '../store/keptJobs';
import { refreshPaths } from '../store/queryClient';
import { api } from '../utils/api';
import { failAsWrite } from '../utils/ApiError.js';
import { correctionOfJob } from '../utils/corrections.js';
import { i18n } from '../utils/i18n';
import { newId } from '../utils/newId';
import { sendRepeatable } from '../utils/repeats.js';

const DOUBLE_TAP_MS = 2_000;

function useSender({ invalidates = [], correct, besides, kept }) {
  const attempt = useRef(null);
  const memory = {
    get: () => attempt.current ?? kept?.attempt,
    set(next) {
      attempt.current = next;
      return kept?.save(next);
    },
  };

  async function send({ method, path, body, params, timeout }) {
    requireConnection();
    try {
      const config = { method, url: path, data: body, params, ...(timeout && { timeout }) };
      const { data } = await api.request(config);
      await followWrite(path, data).catch(console.warn);
      return data;
    } catch (error) {
      return method === 'get' ? Promise.reject(error) : failAsWrite(error);
    } finally {
      // Also after a refusal, which often means that the screen was out of date.
      refreshPaths(invalidates);
    }
  }

  const correctionFor = (found) =>
    correct?.(found) ?? correctionOfJob(found, i18n.t('repeats.replaced'));

  async function sendWithMemory({ method = 'post', ...request }) {
    const parts = { send, memory, besides, correctionFor, ask: askAboutRepeat };
    const result = await sendRepeatable({ method, ...request }, parts);
    attempt.current = { unsure: [] };
    return result;
  }

  return { send: sendWithMemory, unfinishedId: () => memory.get()?.id };
}

/**
 * A write that needs the server. `toRequest(variables)` gives `{ method, path, body, params, timeout }`,
 * and the mutation resolves to the answer's body. Queries under the `invalidates` paths are refetched.
 * For a change after a lost reply, `correct(case)` gives one of utils/corrections.js, and `besides`
 * names the fields that are no change.
 */
export function useServerMutation(toRequest, { invalidates, correct, besides, ...options } = {}) {
  const { send } = useSender({ invalidates, correct, besides });
  return useMutation({
    mutationFn: async (variables) => send(await toRequest(variables)),
    ...options,
  });
}

/**
 * `POST path` with one client-made `id` until it succeeds, so that a repeat makes one record.
 * `kept` is `{ attempt, save(attempt) }`, for values that outlive the screen. With `mayBeAnother`,
 * changed values may be meant as a second record, and the user can keep both.
 */
export function useServerCreate(path, settings = {}) {
  const { invalidates = [path], correct, besides, kept, mayBeAnother, ...options } = settings;
  const { send, unfinishedId } = useSender({ invalidates, correct, besides, kept });
  const done = useRef(null);

  async function create(values, id, replacing) {
    const anew = (query) => create(values, newId(), query);
    const result = await send({ path, body: { id, ...values }, anew, replacing, mayBeAnother });
    done.current = { text: JSON.stringify(values), at: deviceMillis(), result };
    return result;
  }

  function mutationFn(values) {
    const { text, at, result } = done.current ?? {};
    const isDoubleTap = text === JSON.stringify(values) && deviceMillis() - at < DOUBLE_TAP_MS;
    return isDoubleTap ? Promise.resolve(result) : create(values, unfinishedId() ?? newId());
  }

  return useMutation({ mutationFn, ...options });
}
