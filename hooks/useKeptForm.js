// Android may end the app, or only its window, while the camera or another picker is in front.
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { showError, toast } from '../context/dialogs';
import { HOUR } from '../domain/time.js';
import { valueKey } from '../store/accountKeys.js';
import { deviceMillis } from '../store/clock';
import { useAccountId } from '../store/session';
import { navigationRef } from '../utils/links';
import { reloadIfPickerLeftOpen } from '../utils/openPicker.js';
import { takeInterruptedPhoto } from '../utils/pickFile';
import { storage } from '../utils/storage';

// Later than this, the app is being opened for something else.
const KEPT_FOR = HOUR;

const keyOf = (accountId) => valueKey(accountId, 'keptForm');
const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/** `{ accountId, route, state, field, changes, file }`, from start-up until its form has opened. */
const useReturning = create(() => null);

async function returnToForm(accountId) {
  if (await reloadIfPickerLeftOpen()) return;
  const kept = await storage.get(keyOf(accountId));
  if (kept) await storage.remove(keyOf(accountId));
  if (!kept || deviceMillis() - kept.at > KEPT_FOR) return;
  const file = kept.file ?? (await takeInterruptedPhoto().catch(showError));
  useReturning.setState({ ...kept, accountId, file }, true);
  navigationRef.navigate(kept.route.name, kept.route.params);
}

/** The screen's `route` and `routeKey`, and what is `returning` to it, if anything. */
function useOwnReturn() {
  const accountId = useAccountId();
  const { key, name, params } = useContext(NavigationRouteContext) ?? {};
  const route = { name, params };
  const kept = useReturning();
  const isOwn = kept?.accountId === accountId && isSame(kept?.route, route);
  return { accountId, route, routeKey: key, returning: isOwn ? kept : null };
}

const screenStates = new Map();

/** `useState` for the one value, besides its params, by which a screen decides which form to show. */
export function useKeptState(initial) {
  const { routeKey, returning } = useOwnReturn();
  const [state, setState] = useState(returning?.state ?? initial);
  useEffect(() => {
    screenStates.set(routeKey, state);
    return () => screenStates.delete(routeKey);
  }, [routeKey, state]);
  return [state, setState];
}

/** For the navigator: reopens the form that was behind a picker when the app was ended. */
export function useReturnToForm({ ready, signedIn }) {
  const accountId = useAccountId();
  useEffect(() => {
    if (ready && signedIn) returnToForm(accountId).catch(showError);
  }, [ready, signedIn, accountId]);
}

/**
 * For the file field named `field`, of a `form` if there is one. Gives `keepDuring(pick)`,
 * which stores the form while `pick` runs. A form that returns gets its values back, and
 * `onFile` gets the file if that came too.
 */
export function useKeptForm({ form, field, onFile }) {
  const { t } = useTranslation();
  const { accountId, route, routeKey, returning } = useOwnReturn();
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const restore = useEffectEvent(({ changes, file }) => {
    useReturning.setState(null, true);
    for (const [key, value] of changes) form.setValue(key, value, { shouldDirty: true });
    if (file) onFile(file);
    else toast(t('incoming.formIsBack'), { icon: 'camera-outline' });
  });
  const isMine = returning?.field === field;
  useEffect(() => {
    if (!isMine) return undefined;
    // The fields after this one have yet to join the form.
    const timer = setTimeout(() => restore(returning));
    return () => clearTimeout(timer);
  }, [isMine, returning]);

  return async function keepDuring(pick) {
    // Untouched fields are left out, so that they show what others may have changed meanwhile.
    const changes = Object.entries(form?.getValues() ?? {}).filter(
      ([key, value]) => !isSame(value, form.formState.defaultValues[key]),
    );
    const key = keyOf(accountId);
    const kept = { at: deviceMillis(), route, state: screenStates.get(routeKey), field, changes };
    // A full phone still opens its camera.
    await storage.set(key, kept).catch(console.warn);
    const file = await pick().catch(async (error) => {
      if (error.reason !== 'picker_stuck') await storage.remove(key);
      throw error;
    });
    // The document picker answers also after the window has gone, and the form with it.
    const isWindowGone = !isOpen.current && !navigationRef.isReady();
    await (isWindowGone ? storage.set(key, { ...kept, file }) : storage.remove(key));
    return file;
  };
}
