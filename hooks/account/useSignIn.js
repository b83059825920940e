import { signIn, useSession } from '../../store/session';
import { api } from '../../utils/api';
import { i18n } from '../../utils/i18n';
import { SLOW_LINE_TIMEOUT_MS } from '../../utils/inTime.js';
import { newId } from '../../utils/newId';

// The tries of one sign-in share an id, so that a code whose answer was lost works again here.
let attemptId = null;

const post = async (path, body, config) =>
  (await api.post(path, { ...body, language: i18n.language }, config)).data;

const requestCode = (contact) => post('/auth/code', contact);

async function verifyCode(contact, code) {
  attemptId ??= newId();
  const body = { ...contact, code, attemptId };
  const session = await post('/auth/verify', body, { timeout: SLOW_LINE_TIMEOUT_MS });
  // Another try was answered first.
  if (attemptId !== body.attemptId) return;
  attemptId = null;
  await signIn(session);
}

const actions = { requestCode, verifyCode };

/** A `contact` is `{ phone }` or `{ email }`. */
export const useSignIn = () => actions;

/** `{ userId, reason, unsent }` if the server ended the last sign-in. */
export const useEnding = () => useSession((session) => session.ending);
