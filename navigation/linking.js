import {
  findFocusedRoute,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useSession } from '../store/session';
import { navigationRef, openLink } from '../utils/links';
import { roleOfTabsScreen, screenNamed, screens, tabsOf, tabsScreenOf } from './registry';

const BASE = '/app';

// Paths know nothing of roles: the tabs around a screen are added here, and taken off again.
const config = {
  screens: Object.fromEntries(
    screens.map(({ name, path, parse, screens: nested }) => [
      name,
      { path, parse, screens: nested },
    ]),
  ),
};

function readPath(path) {
  const ownPath = path.replace(/^\/?app(?=$|[/?])/, '');
  // The bare address leads to the first tab of whichever role is active.
  const state = /^\/?$/.test(ownPath) ? undefined : getStateFromPath(ownPath, config);
  // A remembered path would go back into the address bar without its base.
  if (state) delete findFocusedRoute(state).path;
  return state;
}

/** The role whose tabs show this tab, unless the user does not hold it. */
function roleForTab({ role }) {
  const { activeRole, user } = useSession.getState();
  if (role === '*') return activeRole;
  return role === 'owner' || user?.roles?.includes(role) ? role : undefined;
}

/** The whole app's state with this route on top, and home to go back to. */
function stateShowing(route) {
  const { tab, when } = screenNamed(route.name);
  if (when) return { routes: [route] };
  if (!tab) {
    return { index: 1, routes: [{ name: tabsScreenOf(useSession.getState().activeRole) }, route] };
  }
  const role = roleForTab(tab);
  return role && { routes: [{ name: tabsScreenOf(role), state: { routes: [route] } }] };
}

const focusedRoute = (state) => state.routes[state.index ?? state.routes.length - 1];

function shownRoute(state) {
  const route = focusedRoute(state);
  const role = roleOfTabsScreen(route.name);
  if (!role) return route;
  return route.state
    ? focusedRoute(route.state)
    : { name: route.params?.screen ?? tabsOf(role)[0].name };
}

export const linking = {
  prefixes: Platform.OS === 'web' ? [] : [createURL('/')],
  // React Native does not know the link of a shortcut that started the app on iOS. Expo does.
  ...(Platform.OS === 'ios' && { getInitialURL: getLinkingURL }),
  getStateFromPath(path) {
    const route = readPath(path)?.routes[0];
    const needsSignIn = route && !screenNamed(route.name).when;
    if (!needsSignIn || useSession.getState().user?.displayName)
      return route && stateShowing(route);
    openLink(path);
    return undefined;
  },
  getPathFromState: (state) => BASE + getPathFromState({ routes: [shownRoute(state)] }, config),
  getActionFromState: () => undefined,
};

export function followLink(path) {
  const state = readPath(path);
  if (state) navigationRef.dispatch(getActionFromState(state, config));
  else navigationRef.navigate(tabsOf(useSession.getState().activeRole)[0].name);
}

/** Lets any screen go to a tab by its name, also to one of another role that the user holds. */
export function openTab({ payload }) {
  const tab = screenNamed(payload?.name)?.tab;
  const role = tab && roleForTab(tab);
  const { name, params } = payload ?? {};
  const bottom = navigationRef.getRootState().routes[0].name;
  if (!role || !roleOfTabsScreen(bottom)) return;
  if (bottom === tabsScreenOf(role)) {
    navigationRef.dispatch(StackActions.popTo(bottom, { screen: name, params }));
  } else {
    navigationRef.resetRoot(stateShowing({ name, params }));
  }
}
