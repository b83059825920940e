import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../constants/theme';
import { BottomClearance, ColumnWidth, Surface, useBottomClearance, useColumn } from './layout';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

function Band({ style, children }) {
  return <View style={[useColumn(), styles.band, style]}>{children}</View>;
}

/** The app's frame keeps every screen clear of the status bar and the keyboard. */
export function Screen({
  scroll = true,
  wide,
  dark,
  header,
  headerExtra,
  top,
  footer,
  children,
  ...headerProps
}) {
  const clearance = useBottomClearance();
  const width = wide ? sizes.wideColumn : sizes.column;
  return (
    <ColumnWidth value={wide === 'table' ? sizes.table : width}>
      <Surface value={dark ? 'dark' : 'page'}>
        <View style={[styles.screen, dark && styles.dark]}>
          {header === undefined ? (
            <ScreenHeader {...headerProps}>{headerExtra}</ScreenHeader>
          ) : (
            header
          )}
          {top ? <Band style={styles.top}>{top}</Band> : null}
          <BottomClearance value={footer ? 0 : clearance}>
            {scroll ? (
              <ScrollBody>{children}</ScrollBody>
            ) : (
              <View style={styles.body}>{children}</View>
            )}
          </BottomClearance>
          {footer ? (
            <Band style={[styles.footer, { paddingBottom: space.md + clearance }]}>{footer}</Band>
          ) : null}
        </View>
      </Surface>
    </ColumnWidth>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.ink },
  body: { flex: 1 },
  band: { gap: space.sm, paddingHorizontal: space.lg },
  top: { paddingTop: space.md },
  footer: { paddingTop: space.sm },
});
