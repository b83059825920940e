import { useTranslation } from 'react-i18next';
import { MechanicRows } from '../../components/garage/mechanics/MechanicRows';
import { Screen } from '../../components/ui/Screen';

export default function MechanicGaragesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('bookings.garage.posts.title')} subtitle={t('bookings.garage.posts.help')}>
      <MechanicRows as="mechanic" />
    </Screen>
  );
}
