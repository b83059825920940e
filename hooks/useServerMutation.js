import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { deviceMillis } from '../store/clock';
import { requireConnection } from '../store/connection';
import { refreshPaths } from '../store/queryClient';
import { api } from '../utils/api';
import { newId } from '../utils/newId';

const DOUBLE_TAP_MS = 2_000;

/**
 * A write that needs the server. `toRequest(variables)` gives `{ method, path, body, params }`, and
 * the mutation resolves to the answer's body. Queries under the `invalidates` paths are refetched.
 */
export function useServerMutation(toRequest, { invalidates = [], ...options } = {}) {
  return useMutation({
    async mutationFn(variables) {
      requireConnection();
      const { method = 'post', path, body, ...config } = await toRequest(variables);
      try {
        return (await api.request({ method, url: path, data: body, ...config })).data;
      } finally {
        // Also after a refusal, which often means that the screen was out of date.
        refreshPaths(invalidates);
      }
    },
    ...options,
  });
}

/** `POST path` with one client-made `id` until it succeeds, so that a repeat makes one record. */
export function useServerCreate(path, { invalidates = [path], onSuccess, ...options } = {}) {
  const attempt = useRef(null);

  function toRequest(body) {
    const text = JSON.stringify(body);
    const last = attempt.current;
    const isRepeat =
      last &&
      (!last.doneAt || (last.text === text && deviceMillis() - last.doneAt < DOUBLE_TAP_MS));
    attempt.current = { id: isRepeat ? last.id : newId(), text };
    return { path, body: { id: attempt.current.id, ...body } };
  }

  return useServerMutation(toRequest, {
    invalidates,
    onSuccess(...outcome) {
      attempt.current.doneAt = deviceMillis();
      return onSuccess?.(...outcome);
    },
    ...options,
  });
}
