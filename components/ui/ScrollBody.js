import { Platform } from 'react-native';
import { FieldScroller } from './FieldScroller';
import { useContentStyle } from './layout';

/** Padded, centred, scrolling content: a Screen's body, or one tab of it. */
export function ScrollBody(props) {
  return (
    <FieldScroller
      // A keyboard has to be able to scroll a page that holds no control.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}
