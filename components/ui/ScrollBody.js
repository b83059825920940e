import { ScrollView } from 'react-native';
import { useContentStyle } from './layout';

/** Padded, centred, scrolling content: a Screen's body, or one tab of it. */
export function ScrollBody(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
      {...props}
    />
  );
}
