import { useRef, useState } from 'react';
import { gripOf, MAX_SCALE, moveView, WHOLE } from '../utils/zoom.js';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 12;
const SWIPE_DISTANCE = 60;
const BUTTON_FACTOR = 1.6;

/** Pinch, drag and double tap for one picture. `onSwipe` gets 1 or -1 while it is seen whole. */
export function useZoom({ onSwipe }) {
  const [view, setView] = useState(WHOLE);
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [picture, setPicture] = useState();
  const gesture = useRef(null);
  const lastTapAt = useRef(-Infinity);

  const move = (change) => setView((current) => moveView(current, change, frame, picture));

  function gripIn({ touches }) {
    const { centre } = gesture.current;
    const points = Array.from(touches, (at) => ({
      x: at.pageX - centre.x,
      y: at.pageY - centre.y,
    }));
    return points.length > 0 ? gripOf(points) : gesture.current.grip;
  }

  function begin({ nativeEvent }) {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    const centre = {
      x: pageX - locationX + frame.width / 2,
      y: pageY - locationY + frame.height / 2,
    };
    const start = { x: pageX - centre.x, y: pageY - centre.y, spread: 0 };
    gesture.current = { centre, start, grip: start, pinched: false };
    // Keeps an Android scroll view from taking the drag.
    return true;
  }

  function changeFingers({ nativeEvent }) {
    gesture.current.grip = gripIn(nativeEvent);
    if (nativeEvent.touches.length > 1) gesture.current.pinched = true;
  }

  function drag({ nativeEvent }) {
    const from = gesture.current.grip;
    const to = gripIn(nativeEvent);
    gesture.current.grip = to;
    move({ from, to, factor: from.spread && to.spread ? to.spread / from.spread : 1 });
  }

  function release({ nativeEvent: { timestamp } }) {
    const { start, grip, pinched } = gesture.current;
    if (pinched) return;
    const [dx, dy] = [grip.x - start.x, grip.y - start.y];
    if (Math.hypot(dx, dy) < TAP_SLOP) {
      const isSecond = timestamp - lastTapAt.current < DOUBLE_TAP_MS;
      lastTapAt.current = isSecond ? -Infinity : timestamp;
      if (isSecond) move({ from: grip, factor: view.scale > 1 ? 0 : DOUBLE_TAP_SCALE });
    } else if (view.scale === 1 && Math.abs(dx) > Math.max(SWIPE_DISTANCE, Math.abs(dy))) {
      onSwipe?.(-Math.sign(dx));
    }
  }

  return {
    transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }],
    zoomIn: view.scale < MAX_SCALE ? () => move({ factor: BUTTON_FACTOR }) : null,
    zoomOut: view.scale > 1 ? () => move({ factor: 1 / BUTTON_FACTOR }) : null,
    reset: () => setView(WHOLE),
    onLoad: ({ source }) => setPicture({ width: source.width, height: source.height }),
    frameProps: {
      onLayout: ({ nativeEvent }) => setFrame(nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: begin,
      onResponderStart: changeFingers,
      onResponderEnd: changeFingers,
      onResponderMove: drag,
      onResponderRelease: release,
    },
  };
}
