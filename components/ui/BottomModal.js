import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../../constants/theme';
import { oncePerTap } from '../../utils/doubleTap.js';
import { FieldScroller } from './FieldScroller';
import { IconButton } from './IconButton';
import { Surface, useNarrow } from './layout';
import { Row } from './Row';
import { Text } from './Text';

const SLIDE_MS = 200;

/** The only user of react-native-modal, whose InteractionManager calls end with React Native 0.87. */
export function BottomModal({
  visible,
  title,
  subtitle,
  onClose,
  onHidden,
  footer,
  overlay,
  children,
}) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const narrow = useNarrow();
  const { bottom } = useSafeAreaInsets();
  // Most sheets are never opened, and setting one up would slow the screen that holds it.
  const [wasOpened, setWasOpened] = useState(false);
  if (visible && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;

  return (
    <Modal
      isVisible={Boolean(visible)}
      aria-label={title}
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.4}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropTransitionOutTiming={SLIDE_MS}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={oncePerTap(onClose)}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.stage}>
        <Surface value="card">
          <View style={[styles.sheet, { paddingBottom: space.xl + bottom }]}>
            <View style={styles.grabber} />
            <Row style={styles.gutter}>
              <View style={styles.titles}>
                <Text role="heading" aria-level={2} variant={narrow ? 'heading' : 'title'}>
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </View>
              {onClose ? (
                <IconButton
                  icon="close"
                  color="secondary"
                  label={t('common.close')}
                  onPress={onClose}
                  style={styles.close}
                />
              ) : null}
            </Row>
            <FieldScroller
              style={styles.body}
              contentContainerStyle={[styles.gutter, styles.content]}
            >
              {children}
            </FieldScroller>
            {footer ? <View style={[styles.gutter, styles.footer]}>{footer}</View> : null}
          </View>
        </Surface>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  stage: { flex: 1, justifyContent: 'flex-end', paddingTop: 56 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  grabber: {
    width: 48,
    height: 6,
    alignSelf: 'center',
    marginTop: space.md,
    marginBottom: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  gutter: { paddingHorizontal: space.xl },
  titles: { flex: 1, gap: 2 },
  close: { marginRight: -space.md, alignSelf: 'flex-start' },
  body: { flexGrow: 0 },
  content: { gap: space.md, paddingTop: space.md, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingTop: space.md },
});
