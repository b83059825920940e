import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, space, tones } from '../../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Message({ message, title, tone, icon, action, onPress, hide }) {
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

export function ToastHost() {
  const { top } = useSafeAreaInsets();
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
