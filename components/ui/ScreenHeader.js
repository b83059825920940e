import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Surface, useColumn, useNarrow } from './layout';
import { Row } from './Row';
import { Text } from './Text';

const LONG_TITLE = 24;

/** The way back, for a screen that lies on another in the stack. */
function useGoBack() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const stacked = state?.type === 'stack' && state.routes[0].key !== route.key;
  return stacked ? () => navigation.goBack() : null;
}

export function ScreenHeader({
  eyebrow,
  title,
  subtitle,
  back,
  backIcon,
  actions = [],
  left,
  right,
  children,
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const compact = useNarrow() || title?.length > LONG_TITLE;
  const onBack = typeof back === 'function' ? back : back !== false && goBack;
  const buttons = actions
    .filter(Boolean)
    .map((action) =>
      action.label ? <IconButton key={action.label} filled={!onBack} {...action} /> : action,
    );

  return (
    <Surface value="dark">
      <View style={styles.header}>
        <View style={[useColumn(), styles.content, onBack && styles.belowBar]}>
          {onBack ? (
            <View style={styles.bar}>
              <IconButton
                icon={backIcon ?? 'chevron-back'}
                label={backIcon === 'close' ? t('common.close') : t('common.back')}
                onPress={onBack}
                style={styles.back}
              />
              {buttons}
            </View>
          ) : null}
          <Row gap="md">
            {left}
            <View style={styles.titles}>
              {eyebrow ? (
                <Text variant="caption" color="onInkSecondary">
                  {eyebrow}
                </Text>
              ) : null}
              {title ? (
                <Text
                  role="heading"
                  aria-level={1}
                  variant={compact ? 'heading' : 'title'}
                  color="onInk"
                  numberOfLines={3}
                >
                  {title}
                </Text>
              ) : null}
              {subtitle ? (
                <Text variant="caption" color="onInkSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {right}
            {onBack ? null : buttons}
          </Row>
          {children ? <View style={styles.extra}>{children}</View> : null}
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.ink,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  content: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.xl },
  belowBar: { paddingTop: space.sm },
  bar: { flexDirection: 'row', marginHorizontal: -space.md },
  back: { marginRight: 'auto' },
  titles: { flex: 1, gap: 1 },
  extra: { marginTop: space.md, gap: space.sm },
});
