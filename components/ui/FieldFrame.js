import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { ShowRefused } from './FieldScroller';
import { useLastAttempt } from './Form';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A control's label above it, and its error or hint below. A refused submit scrolls to it. */
export function FieldFrame({ label, hint, error, grow, basis, below, children }) {
  const frame = useRef(null);
  const show = useContext(ShowRefused);
  const attempt = useLastAttempt();
  const showIfRefused = useEffectEvent(() => error && show?.(frame.current, attempt));
  useEffect(() => {
    if (attempt) showIfRefused();
  }, [attempt]);

  return (
    <View
      ref={frame}
      style={[styles.field, grow && styles.grow, basis && { flexGrow: 1, flexBasis: basis }]}
    >
      {label ? <Text variant="strong">{label}</Text> : null}
      {children}
      {error ? (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={16} color="bad" />
          <Text variant="caption" color="bad" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : null}
      {below}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: space.xs / 2 },
  grow: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
  error: { flex: 1 },
});
