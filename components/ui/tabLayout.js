import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

function Tab({ children }) {
  return (
    <View style={styles.tab} inert={!useIsFocused()}>
      {children}
    </View>
  );
}

/** A tab navigator's `screenLayout`. In a browser, hidden tabs stay on the page, in the keyboard's reach. */
export const tabLayout = ({ children }) => <Tab>{children}</Tab>;

const styles = StyleSheet.create({ tab: { flex: 1 } });
