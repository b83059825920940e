import { signIn, useSession } from '../../store/session';
import { api } from '../../utils/api';
import { i18n } from '../../utils/i18n';
import { SLOW_LINE_TIMEOUT_MS } from '../../utils/inTime.js';
import { newId } from '../../utils/newId';

// The tries of one sign-in share an id, so that a code whose answer was lost works again here.
let attemptId = null;

// The forms say after 15 seconds to try again, and still take a later answer.
const patiently = { timeout: SLOW_LINE_TIMEOUT_MS };

const post = async (path, body) =>
  (await api.post(path, { ...body, language: i18n.language }, patiently)).data;

const requestCode = (contact) => post('/auth/code', contact);
const requestProofCode = (body) => post('/auth/proof/code', body);

/** Sends a request under `/auth/` whose answer signs in. */
async function takeStep(step, body) {
  attemptId ??= newId();
  const sentId = attemptId;
  const session = await post(`/auth/${step}`, { ...body, attemptId });
  // Another try was answered first.
  if (attemptId !== sentId) return;
  attemptId = null;
  await signIn(session);
}

const verifyCode = (contact, code) => takeStep('verify', { ...contact, code });

const actions = { requestCode, verifyCode, requestProofCode, takeStep };

/** A `contact` is `{ phone }` or `{ email }`. */
export const useSignIn = () => actions;

/** `{ userId, reason, unsent }` if the server ended the last sign-in. */
export const useEnding = () => useSession((session) => session.ending);
