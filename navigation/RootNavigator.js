import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyComponent } from '../components/ui/lazyComponent';
import { colors } from '../constants/theme';
import { ROLES } from '../domain/roles.js';
import { useIncoming } from '../hooks/useIncoming';
import { useReturnToForm } from '../hooks/useKeptForm';
import { useSession } from '../store/session';
import { followLinksWith, navigationRef } from '../utils/links';
import { AppFrame } from './AppFrame';
import { followLink, linking, openTab } from './linking';
import { loadAhead } from './loadAhead';
import { loadEntry } from './loadEntry';
import { overlays, roleOfTabsScreen, screens, tabsScreenOf } from './registry';
import { RoleTabs } from './RoleTabs';
import { screenComponents } from './screenComponents';

const Stack = createStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
};
// Without the flex, a browser grows the page instead of scrolling the screen.
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

const overlayComponents = overlays.map((entry) => ({
  role: entry.role,
  Overlay: lazyComponent(() => loadEntry(entry), { silent: true }),
}));

function stageOf({ status, user }) {
  if (status !== 'signedIn') return 'signedOut';
  return user.displayName ? 'signedIn' : 'unnamed';
}

// After a sign-in the stack opens its first screen: it reads `initialRouteName` only when it mounts.
const startingWith = (role) => [role, ...ROLES.filter((other) => other !== role)];

const shownRole = () => roleOfTabsScreen(navigationRef.getRootState()?.routes[0].name);

/** A link can open another role's tabs, which makes that role the active one. */
function adoptShownRole() {
  const role = shownRole();
  const { activeRole, setActiveRole } = useSession.getState();
  if (role && role !== activeRole) setActiveRole(role);
}

function showActiveRole(session, before) {
  const role = shownRole();
  const switched = session.activeRole !== before.activeRole && stageOf(session) === 'signedIn';
  if (switched && role && role !== session.activeRole) {
    navigationRef.resetRoot({ routes: [{ name: tabsScreenOf(session.activeRole) }] });
  }
}

export function RootNavigator({ onReady }) {
  const { t } = useTranslation();
  const stage = useSession(stageOf);
  const accountId = useSession((session) => session.user?.id);
  const activeRole = useSession((session) => session.activeRole);
  const heldRoles = useSession((session) => session.user?.roles);
  const [ready, setReady] = useState(false);
  const signedIn = stage === 'signedIn';
  const stackScreens = screens.filter(({ tab, when = 'signedIn' }) => !tab && when === stage);

  useEffect(() => {
    if (!ready || !signedIn) return undefined;
    const stops = [useSession.subscribe(showActiveRole), followLinksWith(followLink)];
    return () => stops.forEach((stop) => stop());
  }, [ready, signedIn]);

  useEffect(
    () => (ready && signedIn ? loadAhead(activeRole) : undefined),
    [ready, signedIn, activeRole],
  );

  useIncoming({ ready, signedIn });
  useReturnToForm({ ready, signedIn });

  function start() {
    adoptShownRole();
    setReady(true);
    onReady();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={start}
      onStateChange={adoptShownRole}
      onUnhandledAction={openTab}
    >
      <AppFrame>
        <Stack.Navigator
          initialRouteName={signedIn ? tabsScreenOf(activeRole) : undefined}
          screenOptions={screenOptions}
        >
          <Stack.Group navigationKey={accountId}>
            {signedIn &&
              startingWith(activeRole).map((role) => (
                <Stack.Screen key={role} name={tabsScreenOf(role)} component={RoleTabs} />
              ))}
            {stackScreens.map(({ name, options }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={screenComponents[name]}
                options={options}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        {signedIn &&
          ready &&
          overlayComponents.map(
            ({ role, Overlay }, index) =>
              (!role || heldRoles?.includes(role)) && <Overlay key={`${accountId}/${index}`} />,
          )}
      </AppFrame>
    </NavigationContainer>
  );
}
