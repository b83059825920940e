import { useState } from 'react';
import { MAX_SCALE, moveView, WHOLE } from '../utils/zoom.js';

const BUTTON_FACTOR = 1.6;

/** How one picture lies in its frame. `move` takes a change of `moveView`. */
export function useZoom() {
  const [view, setView] = useState(WHOLE);
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [picture, setPicture] = useState();

  const move = (change) => setView((current) => moveView(current, change, frame, picture));
  const isWhole = view.scale === 1;

  return {
    frame,
    isWhole,
    move,
    transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }],
    zoomIn: view.scale < MAX_SCALE ? () => move({ factor: BUTTON_FACTOR }) : null,
    zoomOut: isWhole ? null : () => move({ factor: 1 / BUTTON_FACTOR }),
    reset: () => setView(WHOLE),
    onLayout: ({ nativeEvent }) => setFrame(nativeEvent.layout),
    onLoad: ({ source }) => setPicture({ width: source.width, height: source.height }),
  };
}
