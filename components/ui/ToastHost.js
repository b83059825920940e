import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, space, tones } from '../../constants/theme';
import { raiseToast, useDialogs } from '../../context/dialogs';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Message({ id, message, title, tone, icon, action, onPress, hide }) {
  // A host under a sheet may still hold an older toast.
  const isCurrent = useDialogs((state) => state.toast?.id === id);
  if (!isCurrent) return null;

  const Box = onPress ? Touchable : View;
  const hideThen = (act) => () => {
    hide();
    return act();
  };
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      pointerEvents={action || onPress ? 'auto' : 'none'}
      style={styles.toast}
    >
      <Box style={styles.content} {...(onPress && { onPress: hideThen(onPress) })}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={tones[tone].text} />
        <View style={styles.texts}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text>{message}</Text>
        </View>
      </Box>
      {action ? (
        <Button variant="link" label={action.label} onPress={hideThen(action.onPress)} />
      ) : null}
    </View>
  );
}

const config = {
  // A hidden toast stays mounted off screen, where a screen reader would still find it.
  message: ({ isVisible, props, hide }) => (isVisible ? <Message {...props} hide={hide} /> : null),
};

/** The app has one, and so has each open sheet, whose toast passes down as it closes. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  useEffect(() => raiseToast, []);
  return <Toast config={config} type="message" topOffset={top + space.md} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  texts: { flex: 1 },
});
