import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `right` is part of what is tapped; `action` is a control of its own beside it. */
export function ListRow({
  icon,
  tone,
  left,
  title,
  subtitle,
  right,
  action,
  label,
  onPress,
  children,
}) {
  const Box = onPress ? Touchable : View;
  return (
    <Row>
      <Box style={styles.row} {...(onPress && { onPress, label })}>
        {icon ? <IconTile icon={icon} tone={tone} /> : left}
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children}
        </View>
        {right ? (
          <View style={styles.right}>
            {typeof right === 'string' ? <Text variant="strong">{right}</Text> : right}
          </View>
        ) : null}
        {onPress && !right && !action ? (
          <Icon name="chevron-forward" size={18} color="secondary" />
        ) : null}
      </Box>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, gap: 2 },
  right: { maxWidth: '55%', alignItems: 'flex-end', gap: space.xs },
});
