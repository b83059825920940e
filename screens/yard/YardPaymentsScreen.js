import { useTranslation } from 'react-i18next';
import { DayPayments } from '../../components/providers/DayPayments';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Screen } from '../../components/ui/Screen';

export default function YardPaymentsScreen({ navigation }) {
  const { t } = useTranslation();
  const open = (id) => navigation.navigate('YardReservation', { id });
  return (
    <ProviderGate servesJobs role="yard">
      {(yard) => (
        <Screen title={t('parking.yard.payments')} subtitle={yard.businessName} scroll={false}>
          <DayPayments role="yard" emptyHelp={t('parking.yard.noPaymentsHelp')} onOpen={open} />
        </Screen>
      )}
    </ProviderGate>
  );
}
