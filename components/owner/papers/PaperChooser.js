import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { paperIcon, usePaperWords } from '../../../hooks/owner/usePaperWords';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const WIDEST_NAME = 80;

/** Narrow tiles, so that an officer's next request is one tap: four papers fit with no scrolling. */
export function PaperChooser({ papers, value, onChange, withIcons }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  const nameStyle = { maxWidth: WIDEST_NAME * useWindowDimensions().fontScale };

  function tile({ paper, place }) {
    const { id } = paper;
    const name = `${words.shortName(paper)}${place > 0 ? ` ${place + 1}` : ''}`;
    const isChosen = id === value;
    const color = isChosen ? 'ink' : 'onInk';
    return (
      <Touchable
        key={id}
        role="radio"
        label={name}
        aria-checked={isChosen}
        onPress={() => onChange(id)}
        style={[styles.tile, isChosen && styles.chosen]}
      >
        {withIcons && <Icon name={paperIcon(paper)} size={18} color={color} />}
        <Text variant="small" color={color} align="center" numberOfLines={2} style={nameStyle}>
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.content}>
      <Row
        gap="xs"
        align="stretch"
        role="radiogroup"
        aria-label={t('vehicles.tabs.documents')}
        style={styles.row}
      >
        {papers.map(tile)}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It runs to the screen's edges, where a fifth tile shows that there are more.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  row: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minWidth: 68,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.inkRaised,
  },
  chosen: { backgroundColor: colors.accent },
});
