import { garagesUsed } from '../../domain/history/timeline.js';
import { tidy } from '../../domain/numbers.js';
import { useServerQuery } from '../useServerQuery';
import { useSettledValue } from '../useSettledValue';
import { useHistory } from './useHistory';

const MOST_CHOICES = 8;
const MIN_LETTERS = 2;
// The search wants a place to sort from. A name is found anywhere, so no location is asked for.
const DAR_ES_SALAAM = { lat: -6.82, lng: 39.28 };

/** `{ garageId, garageName }` for a typed name: garages used before, then ours when online. */
export function useGarageChoices(typed, enabled) {
  const { records } = useHistory();
  const wanted = tidy(typed);
  const q = useSettledValue(wanted);
  const { data } = useServerQuery('/garages', {
    params: { ...DAR_ES_SALAAM, q, limit: MOST_CHOICES },
    enabled: enabled && q.length >= MIN_LETTERS,
  });

  const used = garagesUsed(records).filter(({ garageName }) => tidy(garageName).includes(wanted));
  const listed = (data?.items ?? [])
    .filter(({ id }) => !used.some(({ garageId }) => garageId === id))
    .map(({ id, businessName }) => ({ garageId: id, garageName: businessName }));
  return [...used, ...listed].slice(0, MOST_CHOICES);
}
