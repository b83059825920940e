// The language is chosen on the device, online or not, and the account gets it when it can.
import { api } from '../utils/api';
import { setLanguage } from '../utils/i18n';
import { storage } from '../utils/storage';
import { useSession } from './session';

const UNSAVED = 'unsavedLanguage';

let lastStep = Promise.resolve();

/** One step at a time, so that a slow answer cannot undo a later choice. */
function inTurn(step) {
  lastStep = lastStep.then(step, step);
  return lastStep;
}

async function settle() {
  if (!useSession.getState().user) return;
  const unsaved = await storage.get(UNSAVED);
  if (!unsaved) {
    const language = useSession.getState().user?.language;
    if (language) await setLanguage(language);
    return;
  }
  const { data } = await api.patch('/me', { language: unsaved });
  useSession.getState().setUser(data);
  if ((await storage.get(UNSAVED)) === unsaved) await storage.remove(UNSAVED);
}

/** Saves a choice made here, or else follows the account. A failure waits for the next connection. */
export const settleLanguage = () => inTurn(settle).catch(() => {});

export async function chooseLanguage(language) {
  await storage.set(UNSAVED, language);
  await setLanguage(language);
  settleLanguage();
}
