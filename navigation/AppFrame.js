import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DemoStrip } from '../components/optionalDemo';
import { DialogHost } from '../components/ui/DialogHost';
import { Pill } from '../components/ui/Pill';
import { StatusStrip } from '../components/ui/StatusStrip';
import { ToastHost } from '../components/ui/ToastHost';
import { colors } from '../constants/theme';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { useClockOffset } from '../store/clock';
import { useConnection } from '../store/connection';

function DeviceStrip() {
  const { t } = useTranslation();
  const online = useConnection((state) => state.online);
  const isClockWrong = useClockOffset() !== 0;
  if (online && !isClockWrong) return null;
  return (
    <StatusStrip>
      {!online && <Pill tone="warning" icon="cloud-offline-outline" label={t('common.offline')} />}
      {isClockWrong && <Pill tone="warning" icon="time-outline" label={t('common.clockWrong')} />}
    </StatusStrip>
  );
}

/** Keeps every screen clear of the status bar and the keyboard, which Android too draws over it. */
export function AppFrame({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const remaining = { top: 0, right: 0, left: 0, bottom: useKeyboardOpen() ? 0 : bottom };
  return (
    <>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={styles.page}
      >
        <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
          <DemoStrip />
          <DeviceStrip />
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
});
