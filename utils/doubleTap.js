// A phone allows 300 ms between the two touches; this also counts the second touch itself.
export const DOUBLE_TAP_MS = 400;
const FINGER_WIDTH = 32;

/**
 * Gives `isSecondTap(event, repeatKey)`: whether a press is the second half of a double tap, which
 * is meant for whatever lay under the finger before the first. Presses with the same `repeatKey` all
 * count. Times are the touches' own, since a slow phone is still drawing when the second one comes.
 */
export function createTapWatch() {
  let first = null;
  return (event, repeatKey) => {
    const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses at no place.
    if (!x && !y) return false;
    const at = timestamp ?? timeStamp;
    const isSecond =
      first !== null &&
      Math.abs(at - first.at) < DOUBLE_TAP_MS &&
      Math.hypot(x - first.x, y - first.y) < FINGER_WIDTH &&
      !(repeatKey && repeatKey === first.repeatKey);
    if (!isSecond) first = { x, y, at, repeatKey };
    return isSecond;
  };
}

const isSecondTap = createTapWatch();

/** `onPress`, deaf to the second half of a double tap anywhere in the app. */
export const oncePerTap = (onPress, repeatKey) =>
  onPress && ((event) => (isSecondTap(event, repeatKey) ? undefined : onPress(event)));
