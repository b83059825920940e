import { createContext, useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { createLocks } from '../utils/createLocks.js';

const TAKES_TURNS = Platform.OS === 'ios';
// UIKit finishes taking a modal away a little after React has.
const DISMISSAL_MS = 100;

const inTurn = createLocks();

/** The id of the sheet that a modal opens from. */
export const ModalParent = createContext('app');

/**
 * Whether a modal may show now. iOS shows one at a time from each parent. It refuses a second, and
 * React Native never tries that one again, so the second has to wait here.
 */
export function useModalTurn(isWanted) {
  const parent = useContext(ModalParent);
  const [hasTurn, setHasTurn] = useState(false);

  useEffect(() => {
    if (!TAKES_TURNS || !isWanted) return undefined;
    let hasLeft = false;
    let passOn;
    inTurn(parent, () => {
      if (hasLeft) return undefined;
      setHasTurn(true);
      return new Promise((resolve) => (passOn = resolve));
    });
    return () => {
      hasLeft = true;
      setHasTurn(false);
      if (passOn) setTimeout(passOn, DISMISSAL_MS);
    };
  }, [isWanted, parent]);

  return hasTurn || !TAKES_TURNS;
}
