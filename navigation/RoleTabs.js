import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { BottomClearance } from '../components/ui/layout';
import { tabLayout } from '../components/ui/tabLayout';
import { roleOfTabsScreen, screenNamed, tabsOf } from './registry';
import { screenComponents } from './screenComponents';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** True while the tabs lie under an `urgent` screen that the app started on, and were never seen. */
function useUnseen(navigation) {
  const [isUnseen, setIsUnseen] = useState(
    () => screenNamed(navigation.getState().routes.at(-1).name)?.urgent,
  );
  if (useIsFocused() && isUnseen) setIsUnseen(false);
  return isUnseen;
}

export function RoleTabs({ route, navigation }) {
  const role = roleOfTabsScreen(route.name);
  if (useUnseen(navigation)) return null;
  return (
    <BottomClearance value={0}>
      <Tabs.Navigator
        backBehavior="history"
        screenLayout={tabLayout}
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
