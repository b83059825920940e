import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StayPicker } from '../../components/owner/parking/StayPicker';
import { YardCard } from '../../components/owner/parking/YardCard';
import { NeedsPlace, PlacePicker } from '../../components/places/PlacePicker';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { stayFrom, windowOf } from '../../domain/parking/window.js';
import { useYardSearch } from '../../hooks/owner/useParking';
import { useSearchPlace } from '../../hooks/providers/usePlaces';
import { useNow } from '../../hooks/useNow';

export default function ParkingSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState({});
  const stay = stayFrom(chosen, useNow());
  const search = useSearchPlace();
  const query = useYardSearch(search.params, windowOf(stay));
  const open = ({ id }) => navigation.navigate('ReserveParking', { yardId: id, ...stay });

  return (
    <Screen
      title={t('parking.find')}
      scroll={false}
      headerExtra={search.place ? <PlacePicker search={search} /> : null}
    >
      <NeedsPlace search={search}>
        <QueryList
          query={query}
          header={<StayPicker stay={stay} onChange={setChosen} />}
          renderItem={(yard) => <YardCard yard={yard} onPress={() => open(yard)} />}
          empty={{
            icon: 'car-outline',
            title: t('parking.noYards'),
            message: t('parking.noYardsHelp'),
          }}
        />
      </NeedsPlace>
    </Screen>
  );
}
