import { useTranslation } from 'react-i18next';
import { ForOwnVehicle } from '../../components/owner/history/ForOwnVehicle';
import { BuyersLinks } from '../../components/owner/proofs/BuyersLinks';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { may } from '../../domain/records/access.js';
import { vehicleLine } from '../../domain/vehicleName.js';

export default function BuyersPageScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ForOwnVehicle vehicleId={route.params?.vehicleId} title={t('proofs.title')}>
      {({ vehicle, access }) => (
        <Screen title={t('proofs.title')} subtitle={vehicleLine(vehicle)}>
          {may(access, 'dispose') ? (
            <BuyersLinks vehicle={vehicle} />
          ) : (
            <EmptyState icon="lock-closed-outline" title={t('proofs.ownerOnly')} />
          )}
        </Screen>
      )}
    </ForOwnVehicle>
  );
}
