import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GarageBookingCard } from '../../components/garage/bookings/GarageBookingCard';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { readPlate } from '../../domain/plate.js';
import { usePlateSearch } from '../../hooks/garage/useBookings';

function PlateSearch({ garageId, navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = usePlateSearch(garageId, typed);
  const { value: plate } = readPlate(typed);
  const newJob = {
    label: t('board.newJob'),
    onPress: () => navigation.replace('JobCardForm', { plate }),
  };
  const nothing = { title: t('board.search.none'), action: newJob };
  return (
    <Screen
      scroll={false}
      title={t('board.search.title')}
      top={<SearchBox autoFocus label={t('vehicles.plate')} value={typed} onChange={setTyped} />}
    >
      <QueryList
        {...(plate ? { query } : { items: [] })}
        renderItem={(booking) => <GarageBookingCard booking={booking} />}
        empty={{
          icon: 'search',
          title: t('board.search.title'),
          message: t('board.search.help'),
          ...(plate && nothing),
        }}
      />
    </Screen>
  );
}

export default function PlateSearchScreen({ navigation }) {
  return (
    <ProviderGate servesJobs role="garage">
      {({ id }) => <PlateSearch garageId={id} navigation={navigation} />}
    </ProviderGate>
  );
}
