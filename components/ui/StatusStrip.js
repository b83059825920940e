import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Surface } from './layout';
import { Row } from './Row';

/** A row of pills above every screen's header. */
export function StatusStrip({ children }) {
  return (
    <Surface value="dark">
      <Row wrap role="status" aria-live="polite" style={styles.strip}>
        {children}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingTop: space.xs, paddingHorizontal: space.lg },
});
