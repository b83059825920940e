import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useColumn } from './layout';
import { SegmentedControl } from './SegmentedControl';

/** A bottom-tabs `tabBar` that reads each screen's `title` and `tabBarBadge`. */
export function SegmentedTabBar({ state, descriptors, navigation }) {
  const options = state.routes.map(({ key, name }) => {
    const { title, tabBarBadge } = descriptors[key].options;
    return { value: name, label: title, count: tabBarBadge };
  });
  return (
    <View style={[useColumn(), styles.bar]}>
      <SegmentedControl
        options={options}
        value={state.routes[state.index].name}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingTop: space.md } });
