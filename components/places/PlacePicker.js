// "Near me, or a typed place", for any search:
//
//   const search = useSearchPlace(); // hooks/providers/usePlaces
//   <Screen scroll={false} headerExtra={<PlacePicker search={search} />}>
//     <NeedsPlace search={search}>…a list queried with search.params…</NeedsPlace>
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../store/connection';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { Notice } from '../ui/Notice';
import { OfflineState } from '../ui/QueryState';
import { Row } from '../ui/Row';
import { ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';
import { PlaceFinder } from './PlaceFinder';

export function PlacePicker({ search: { place, choose } }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!place) return null;
  const label = place.name ? t('places.near', { place: place.name }) : t('places.nearMe');
  return (
    <Row>
      <Chip
        icon="location"
        label={`${label} · ${t('places.change')}`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={t('places.where')}>
        <PlaceFinder
          onChoose={(chosen) => {
            choose(chosen);
            setOpen(false);
          }}
        />
      </Sheet>
    </Row>
  );
}

/** Its children once there is a place. Until then a place can be typed, with no wait for the phone. */
export function NeedsPlace({ search: { place, problem, choose }, children }) {
  const { t } = useTranslation();
  const online = useConnection((state) => state.online);
  if (place) return children;
  return (
    <ScrollBody>
      {online ? null : <OfflineState />}
      {/* Hidden, not removed, so that typed text outlives a gap in the signal. */}
      <Column style={!online && styles.hidden}>
        {problem ? null : <Notice icon="locate" message={t('places.locating')} />}
        <PlaceFinder problem={problem} onChoose={choose} />
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
