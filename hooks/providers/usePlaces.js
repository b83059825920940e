import { useEffect, useState } from 'react';
import { roundPosition } from '../../domain/geo.js';
import { currentPosition } from '../../utils/location';
import { useAccountValue } from '../useAccountValue';
import { useServerQuery } from '../useServerQuery';
import { useSettledValue } from '../useSettledValue';

const MIN_LETTERS = 2;

/** Places whose name is like `text`, or null while too little is typed. */
export function usePlacesNamed(text) {
  const q = useSettledValue(text.trim());
  const enabled = q.length >= MIN_LETTERS;
  const query = useServerQuery('/geo/resolve', { params: { q }, enabled, keepPrevious: true });
  return enabled ? query : null;
}

/**
 * Where to search from: the phone's position, or a typed place, which is remembered for the next
 * time that there is no position. `params` is `{ lat, lng }`, or null until one is known.
 * Give the whole result to PlacePicker and NeedsPlace.
 */
export function useSearchPlace() {
  const [lastTyped, rememberTyped] = useAccountValue('searchPlace');
  const [chosen, setChosen] = useState(null);
  const [reading, setReading] = useState({});

  useEffect(() => {
    currentPosition({ precise: false }).then(
      (position) => setReading({ position }),
      (problem) => setReading({ problem }),
    );
  }, []);

  const place = chosen ?? reading.position ?? (reading.problem ? lastTyped : null);
  return {
    place,
    // About ten metres: enough for a search, and no new request for each step taken.
    params: place && roundPosition(place, 4),
    problem: reading.problem,
    choose(next) {
      setChosen(next);
      if (next.name) rememberTyped(next).catch(console.warn);
    },
  };
}
