import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showError, toast, useDialogs } from '../context/dialogs';
import { HOUR } from '../domain/time.js';
import { deviceMillis } from '../store/clock';
import { openPapers } from '../store/paperIntake';
import { hasIncoming, takeIncoming, watchIncoming } from '../utils/incoming';
import { navigationRef } from '../utils/links';
import { readyFiles } from '../utils/readyFiles';

const MOST_FILES = 50;
// Whoever signs in on this device much later may be someone else.
const WAITS_FOR = HOUR;

const dropTargets = new Set();

/** While its screen is in front, files dropped or pasted anywhere go to `onFiles`. */
export function useDropTarget(onFiles) {
  const navigation = useContext(NavigationContext);
  const take = useEffectEvent(onFiles);
  useEffect(() => {
    const target = { isInFront: () => navigation?.isFocused(), take: (files) => take(files) };
    dropTargets.add(target);
    return () => dropTargets.delete(target);
  }, [navigation]);
}

async function openIncoming(t) {
  const fresh = (await takeIncoming()).filter(({ at }) => deviceMillis() - at < WAITS_FOR);
  if (fresh.length === 0) return;
  const given = fresh.flatMap(({ files }) => files);
  const { text, isDropped } = fresh.at(-1);
  const target = isDropped && [...dropTargets].find(({ isInFront }) => isInFront());
  if (target && given.length > 0) return target.take(given);
  // The screen would open behind a sheet or a question.
  const { question, sheets } = useDialogs.getState();
  if (isDropped && (question || sheets.length > 0)) return;
  if (given.length > MOST_FILES) {
    return showError({ reason: 'too_many_files', params: { max: MOST_FILES } });
  }

  const vehicleId = isDropped && navigationRef.getRootState().routes.at(-1).params?.vehicleId;
  if (given.length === 0) {
    return text?.trim() ? openPapers({ text, vehicleId }) : showError({ reason: 'file_type' });
  }
  if (given.length > 3) toast(t('incoming.opening', { count: given.length }));
  const { files, refusal } = await readyFiles(given);
  if (files.length > 0) openPapers({ files, vehicleId });
  if (refusal) toast(refusal, { tone: 'bad' });
}

/** Opens the papers that are shared into the app, dropped on it or pasted, once it is signed in. */
export function useIncoming({ ready, signedIn }) {
  const { t } = useTranslation();
  const receive = useEffectEvent(async () => {
    if (signedIn) await openIncoming(t);
    else if (await hasIncoming()) toast(t('incoming.signIn'), { icon: 'document-outline' });
  });

  useEffect(() => {
    if (!ready) return undefined;
    return watchIncoming({
      now: deviceMillis,
      onArrival: () => receive().catch(() => showError({ reason: 'share_failed' })),
      onError: showError,
    });
  }, [ready, signedIn]);
}
