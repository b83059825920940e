import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showError } from '../../../context/dialogs';
import { useMechanics } from '../../../hooks/garage/useMechanics';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { GARAGE_BOOKING } from '../../../hooks/garage/useBookings';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { SectionTitle } from '../../ui/SectionTitle';

export function MechanicPicker({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMechanics('garage');
  const change = useMoveJob(GARAGE_BOOKING);
  const options = [
    { value: null, label: t('bookings.garage.mechanics.nobody') },
    ...query.items.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return (
    <>
      <SectionTitle>{t('bookings.garage.mechanics.assigned')}</SectionTitle>
      <QueryState query={query}>
        <Card>
          {query.items.length > 0 ? (
            <ChipGroup
              label={t('bookings.garage.mechanics.assigned')}
              options={options}
              value={booking.mechanicId}
              onChange={(mechanicId) => change(booking.id, { mechanicId }).catch(showError)}
            />
          ) : (
            <ListRow
              icon="person-add-outline"
              title={t('bookings.garage.mechanics.invite')}
              subtitle={t('bookings.garage.mechanics.help')}
              onPress={() => navigation.navigate('GarageMechanics')}
            />
          )}
        </Card>
      </QueryState>
    </>
  );
}
