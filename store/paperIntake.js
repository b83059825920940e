// Papers on their way to the screen that checks them. They are only in memory until they are saved.
import { StackActions } from '@react-navigation/native';
import { navigationRef, openLink } from '../utils/links';
import { newId } from '../utils/newId';

const arrivals = new Map();

/** `{ papers, onSaved }`, each paper being `{ file }` or `{ text }`. Undefined after a restart. */
export const findArrival = (id) => arrivals.get(id);
export const forgetArrival = (id) => arrivals.delete(id);

/** Beside a file, a text is only its caption. */
export function papersIn({ files = [], text }) {
  if (files.length > 0) return files.map((file) => ({ file }));
  return text?.trim() ? [{ text: text.trim() }] : [];
}

/**
 * Opens "Is this right?" for picked `files`, a paper each, or else for a `text`. It waits for
 * start-up and sign-in. `vehicleId` is the vehicle that the user was looking at.
 */
export function openPapers({ files, text, vehicleId, onSaved }) {
  const params = { arrival: newId(), ...(vehicleId && { vehicleId }) };
  arrivals.set(params.arrival, { papers: papersIn({ files, text }), onSaved });
  // Opening it by a link would replace the screen of a paper that is still being checked.
  if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'CheckPapers') {
    navigationRef.dispatch(StackActions.push('CheckPapers', params));
  } else {
    openLink(`documents/check?${new URLSearchParams(params)}`);
  }
}
