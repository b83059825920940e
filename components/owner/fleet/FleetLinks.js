import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FLEET_FROM } from '../../../domain/fleet/filters.js';
import { useFleetRows } from '../../../hooks/owner/useFleet';
import { useFleetWords } from '../../../hooks/owner/useFleetWords';
import { useManagedFleets } from '../../../hooks/usePeople';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { useAccountId } from '../../../store/session';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

function FleetLink({ ownerId, name, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useFleetWords();
  const rows = useFleetRows(ownerId);
  const count = rows.length;
  return (
    <Card list>
      <ListRow
        icon={isOwn ? 'list-outline' : 'briefcase-outline'}
        title={isOwn ? t('fleet.mine', { count }) : t('fleet.managed', { count, name })}
        subtitle={words.summary(rows)}
        onPress={() => navigation.navigate('Fleet', isOwn ? {} : { ownerId })}
      />
    </Card>
  );
}

/** Home's way to each table: the fleets that the user manages, and their own once it is one. */
export function FleetLinks() {
  const accountId = useAccountId();
  const own = useVehicleRecords().filter(({ vehicle }) => vehicle.ownerId === accountId);
  return (
    <>
      {useManagedFleets().map((fleet) => (
        <FleetLink key={fleet.ownerId} {...fleet} />
      ))}
      {own.length >= FLEET_FROM && <FleetLink isOwn ownerId={accountId} />}
    </>
  );
}
