import { createContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../constants/theme';

/** `(view, attempt)` scrolls to a refused field. Of those refused in one attempt, the highest wins. */
export const ShowRefused = createContext(null);

/** A ScrollView that can bring the fields inside it into sight. */
export function FieldScroller({ children, ...rest }) {
  const scroller = useRef(null);
  const windowHeight = useRef(Infinity);
  const shown = useRef(null);

  function show(view, attempt) {
    view.measureLayout(scroller.current.getInnerViewRef(), (left, top, width, height) => {
      if (shown.current?.attempt === attempt && shown.current.top < top) return;
      shown.current = { attempt, top };
      // A field taller than the window shows its foot, where the error is.
      const y = Math.max(0, top - space.md, top + height - windowHeight.current);
      scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (windowHeight.current = nativeEvent.layout.height)}
      {...rest}
    >
      <ShowRefused value={show}>{children}</ShowRefused>
    </ScrollView>
  );
}
