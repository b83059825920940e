import { useEffect, useState } from 'react';
import { findArrival, forgetArrival } from '../../store/paperIntake';

/** What `openPapers` handed to this screen. It is forgotten when the screen is left. */
export function useArrival(id) {
  const [arrival] = useState(() => findArrival(id));
  useEffect(() => () => void forgetArrival(id), [id]);
  return arrival;
}
