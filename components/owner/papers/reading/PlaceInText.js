import { StyleSheet, Text as Span } from 'react-native';
import { colors, fonts } from '../../../../constants/theme';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

// An SMS fits whole. Of a longer text, this much is shown on each side of the place.
const AROUND = 160;

/** The text around `place`, with each of `places` marked. */
export function PlaceInText({ text, places = [], place = { start: 0, end: AROUND } }) {
  const from = Math.max(0, place.start - AROUND);
  const to = Math.min(text.length, place.end + AROUND);
  const parts = [from > 0 && '…'];
  let at = from;
  for (const one of [...places].sort((a, b) => a.start - b.start)) {
    if (one.start < at || one.end > to) continue;
    parts.push(
      text.slice(at, one.start),
      <Span key={one.start} style={[styles.mark, one === place && styles.chosen]}>
        {text.slice(one.start, one.end)}
      </Span>,
    );
    at = one.end;
  }
  parts.push(text.slice(at, to), to < text.length && '…');
  return (
    <Card>
      <Text selectable variant="caption">
        {parts}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: { color: colors.ink, fontFamily: fonts.medium, backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
});
