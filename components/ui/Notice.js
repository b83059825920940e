import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export const TONE_ICONS = {
  neutral: 'information-circle',
  accent: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
};

export function Notice({ tone = 'accent', icon, title, message, action, children }) {
  const { text, tint } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint, borderColor: `${text}33` }]}
    >
      <Row align="flex-start">
        <Icon name={icon ?? TONE_ICONS[tone]} color={text} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="strong" color={text}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={text}>{message}</Text> : null}
        </View>
      </Row>
      {children}
      {action ? <Button variant="dark" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: space.md, borderWidth: 1, borderRadius: radii.control },
  texts: { flex: 1, gap: 2 },
});
