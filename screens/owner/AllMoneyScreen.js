import { useTranslation } from 'react-i18next';
import { MoneyTab } from '../../components/owner/money/MoneyTab';
import { Screen } from '../../components/ui/Screen';
import { vehicleLine } from '../../domain/vehicleName.js';
import { useVehicleRecord } from '../../hooks/useVehicleRecords';

/** The Money tab for all of an owner's vehicles, or for the one that a link names. */
export default function AllMoneyScreen({ route }) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  const only = useVehicleRecord(vehicleId)?.vehicle;
  return (
    <Screen
      scroll={false}
      title={t('money.title')}
      subtitle={only ? vehicleLine(only) : t('history.allVehicles')}
    >
      <MoneyTab vehicleId={vehicleId} />
    </Screen>
  );
}
