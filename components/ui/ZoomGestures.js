import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const DOUBLE_TAP_SCALE = 2.5;
const TAP_SLOP = 36;
const SWIPE_DISTANCE = 60;

/** Lies over a picture, to pinch, drag and double tap it. `onSwipe` gets 1 or -1 while it is whole. */
export default function ZoomGestures({ frame, isWhole, move, onSwipe }) {
  const fromMiddle = ({ x, y }) => ({ x: x - frame.width / 2, y: y - frame.height / 2 });

  // A pinch's own focal point counts from the page in a browser, and from the view on a phone.
  const [focus, setFocus] = useState();
  function followFingers({ allTouches: [first, second] }) {
    if (second) setFocus(fromMiddle({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }));
  }

  const pinch = Gesture.Pinch()
    .onTouchesDown(followFingers)
    .onTouchesMove(followFingers)
    .onChange(({ scaleChange }) => move({ from: focus, factor: scaleChange }));
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => move({ to: { x: changeX, y: changeY } }));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onStart((at) => move({ from: fromMiddle(at), factor: isWhole ? DOUBLE_TAP_SCALE : 0 }));
  const swipe = Gesture.Pan()
    .enabled(isWhole)
    .maxPointers(1)
    .onEnd(({ translationX: dx, translationY: dy }, isFinished) => {
      const isSideways = Math.abs(dx) > Math.max(SWIPE_DISTANCE, Math.abs(dy));
      if (isFinished && isSideways) onSwipe(-Math.sign(dx));
    });

  // On Android a modal lies outside the app's root view, so this brings its own.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap, swipe)}>
        <View testID="zoom-gestures" collapsable={false} style={styles.surface} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
