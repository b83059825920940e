import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, space } from '../../../constants/theme';
import { may } from '../../../domain/records/access.js';
import { filesOf, isInForce, stateOfPaper } from '../../../domain/records/papers.js';
import { makeAndModel } from '../../../domain/vehicleName.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useConnection } from '../../../store/connection';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { useBottomClearance, useColumn } from '../../ui/layout';
import { BlankPage, PageViewer } from '../../ui/PageViewer';
import { Pill } from '../../ui/Pill';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PaperChooser } from './PaperChooser';

// On a phone turned sideways the paper gets the room.
const LOW_WINDOW = 480;

const isValid = ({ series, paper }) => isInForce({ state: stateOfPaper(series, paper) });

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A series' papers on show, each with its `place` among them. One with a picture serves best. */
const sheetsOf = (standing, series) =>
  series.onShow
    .map((paper) => ({ series, paper, files: filesOf(standing, paper) }))
    .sort((a, b) => isValid(b) - isValid(a) || (b.files.length > 0) - (a.files.length > 0))
    .map((sheet, place) => ({ ...sheet, place }));

function Caption({ sheet: { series, paper: shown } }) {
  const words = usePaperWords();
  return (
    <Row>
      <View style={styles.grow}>
        <Text role="heading" aria-level={1} variant="heading" color="onInk" numberOfLines={2}>
          {words.name(shown)}
        </Text>
        <Text variant="caption" color="onInkSecondary" numberOfLines={2}>
          {[words.validity(shown), shown.number].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Pill {...words.pill(series, shown)} />
    </Row>
  );
}

function Page({ sheet, standing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePaperWords();
  const shown = sheet?.paper;
  if (sheet?.files.length > 0) {
    return <PageViewer key={shown.id} files={sheet.files} title={words.name(shown)} />;
  }

  const mayEdit =
    may(standing.access, 'keep') && (!shown || shown.vehicleId === standing.vehicle.id);
  const target = shown ? { documentId: shown.id } : { vehicleId: standing.vehicle.id };
  const add = {
    icon: 'camera-outline',
    label: shown ? t('papers.addPhoto') : t('papers.add'),
    onPress: () => navigation.navigate('DocumentForm', target),
  };
  const facts = shown && [shown.issuer, shown.number, words.validity(shown)].filter(Boolean);
  return (
    <BlankPage>
      <EmptyState
        icon="image-outline"
        title={shown ? t('papers.noFile') : t('papers.none')}
        message={facts?.join('\n')}
        action={mayEdit && add}
      />
    </BlankPage>
  );
}

/**
 * A vehicle's papers as they are shown at a checkpoint, those in force first.
 * `extraPapers` are shown beside them, each `{ series, files }` with a series from `paperSeries`.
 */
export function PapersOnShow({ standing, extraPapers = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // A browser drops the wake lock when its tab is hidden, so it is taken anew on each return.
  const isInFront = useConnection(({ foreground }) => foreground);
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  const layout = [useColumn(), styles.stage, { paddingBottom: space.md + useBottomClearance() }];
  const [chosenId, setChosenId] = useState(null);

  const { vehicle } = standing;
  const sheets = standing.series
    .flatMap((series) => sheetsOf(standing, series))
    .concat(extraPapers.map((extra) => ({ ...extra, paper: extra.series.shown, place: 0 })))
    .sort((a, b) => isValid(b) - isValid(a));
  const sheet = sheets.find(({ paper }) => paper.id === chosenId) ?? sheets[0];

  return (
    <Screen dark scroll={false} header={null}>
      {isFocused && isInFront && <KeepAwake />}
      <View style={layout}>
        <Row align="flex-start" style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
          <View style={styles.vehicle}>
            <Plate large={!isLow} plate={vehicle.plate} />
            {!isLow && (
              <Text variant="caption" color="onInkSecondary" align="center">
                {[makeAndModel(vehicle), vehicle.year].filter(Boolean).join(' · ')}
              </Text>
            )}
          </View>
        </Row>
        <Page sheet={sheet} standing={standing} />
        {sheet && <Caption sheet={sheet} />}
        {sheets.length > 1 && (
          <PaperChooser
            papers={sheets}
            withIcons={!isLow}
            value={sheet.paper.id}
            onChange={setChosenId}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.lg },
  bar: { gap: 0, marginHorizontal: -space.md, paddingRight: sizes.touch },
  vehicle: { flex: 1, alignItems: 'center', gap: 2 },
  grow: { flex: 1 },
});
