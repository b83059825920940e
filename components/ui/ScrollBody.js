import { Platform, ScrollView } from 'react-native';
import { useContentStyle } from './layout';

/** Padded, centred, scrolling content: a Screen's body, or one tab of it. */
export function ScrollBody(props) {
  return (
    <ScrollView
      // A keyboard has to be able to scroll a page that holds no control.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}
