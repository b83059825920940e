import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogHost } from '../components/ui/DialogHost';
import { Surface } from '../components/ui/layout';
import { Pill } from '../components/ui/Pill';
import { Row } from '../components/ui/Row';
import { ToastHost } from '../components/ui/ToastHost';
import { colors, space } from '../constants/theme';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { useServerInfo } from '../hooks/useServerInfo';
import { useConnection } from '../store/connection';
import { lazyComponent } from './lazyComponent';
import { demoControls } from './registry';

const controls = demoControls.map(({ demoControl }) =>
  lazyComponent(demoControl, { silent: true }),
);

function StatusStrip({ signedIn }) {
  const { t } = useTranslation();
  const { demo } = useServerInfo();
  const online = useConnection((state) => state.online);
  if (online && !demo) return null;
  return (
    <Surface value="dark">
      <Row wrap role="status" aria-live="polite" style={styles.strip}>
        {demo ? <Pill tone="dark" icon="flask-outline" label={t('common.demo')} /> : null}
        {!online && (
          <Pill tone="warning" icon="cloud-offline-outline" label={t('common.offline')} />
        )}
        {demo && signedIn ? controls.map((Control, index) => <Control key={index} />) : null}
      </Row>
    </Surface>
  );
}

/** Keeps every screen clear of the status bar and the keyboard, which Android too draws over it. */
export function AppFrame({ signedIn, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const remaining = { top: 0, right: 0, left: 0, bottom: useKeyboardOpen() ? 0 : bottom };
  return (
    <>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={styles.page}
      >
        <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
          <StatusStrip signedIn={signedIn} />
          <SafeAreaInsetsContext value={remaining}>
            <View role="main" style={styles.page}>
              {children}
            </View>
          </SafeAreaInsetsContext>
        </View>
      </KeyboardAvoidingView>
      <DialogHost />
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  frame: { flex: 1, backgroundColor: colors.ink },
  strip: { justifyContent: 'center', paddingTop: space.xs, paddingHorizontal: space.lg },
});
