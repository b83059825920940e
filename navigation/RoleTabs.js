import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomClearance } from '../components/ui/layout';
import { roleOfTabsScreen, tabsOf } from './registry';
import { screenComponents } from './screenComponents';
import { clearanceOf, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function RoleTabs({ route }) {
  const role = roleOfTabsScreen(route.name);
  return (
    <BottomClearance value={clearanceOf(role)}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            role={role}
            current={state.routes[state.index].name}
            onOpen={(name) => navigation.navigate(name)}
          />
        )}
      >
        {tabsOf(role).map(({ name }) => (
          <Tabs.Screen key={name} name={name} component={screenComponents[name]} />
        ))}
      </Tabs.Navigator>
    </BottomClearance>
  );
}
