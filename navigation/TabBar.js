import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { BottomClearance, useNarrow } from '../components/ui/layout';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { colors, fonts, radii, shadows, sizes, space } from '../constants/theme';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { useSession } from '../store/session';
import { tabsOf } from './registry';

const hasEmergencyButton = (role) => role === 'owner' || role === 'driver';

function Label({ selected, children }) {
  return (
    <Text
      variant="small"
      color={selected ? 'accentText' : 'secondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={useNarrow() ? 1 : 1.15}
      style={[styles.label, !selected && styles.resting]}
    >
      {children}
    </Text>
  );
}

export function TabBar({ role, current, onOpen }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  if (useKeyboardOpen()) return null;

  const items = tabsOf(role).map(({ name, tab }) => {
    const selected = name === current;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={selected}
        label={t(tab.label)}
        onPress={() => onOpen(name)}
        style={styles.item}
      >
        <Icon name={tab.icon} size={24} color={selected ? 'accentText' : 'secondary'} />
        <Label selected={selected}>{t(tab.label)}</Label>
      </Touchable>
    );
  });
  const group = (tabs) => (
    <View role="tablist" style={styles.group}>
      {tabs}
    </View>
  );
  const half = Math.ceil(items.length / 2);

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.column}>
        {hasEmergencyButton(role) ? (
          <>
            {group(items.slice(0, half))}
            <Touchable
              label={t('common.emergency')}
              onPress={() => onOpen('Emergency')}
              style={styles.emergency}
            >
              <View style={styles.disc}>
                <Icon name="warning" size={26} color="onInk" />
              </View>
              <Label>{t('common.emergency')}</Label>
            </Touchable>
            {group(items.slice(half))}
          </>
        ) : (
          group(items)
        )}
      </View>
    </View>
  );
}

/** Keeps the tab bar under a screen of the root stack. */
export function WithTabBar({ children }) {
  const navigation = useNavigation();
  const role = useSession((session) => session.activeRole);
  const tabs = navigation.getState().routes[0].state;
  const current = tabs?.routes[tabs.index ?? 0].name ?? tabsOf(role)[0].name;
  return (
    <View style={styles.fill}>
      <BottomClearance value={0}>{children}</BottomClearance>
      <TabBar role={role} current={current} onOpen={(name) => navigation.navigate(name)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.bar,
  },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', flexDirection: 'row' },
  group: { flex: 1, flexDirection: 'row' },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: space.sm,
  },
  label: { letterSpacing: -0.3 },
  resting: { fontFamily: fonts.medium },
  // It stays inside the bar: raised over the screen, it would cover whatever scrolled under it.
  emergency: {
    minWidth: 62,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  disc: {
    width: 62,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
    ...shadows.emergency,
  },
});
