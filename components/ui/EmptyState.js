import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({ icon = 'file-tray-outline', tone, title, message, action, children }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
});
