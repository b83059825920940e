import { useTranslation } from 'react-i18next';
import { JobList } from '../../components/jobs/JobList';
import { NoticeBell } from '../../components/owner/reminders/NoticeBell';
import { OrderCard } from '../../components/parts/OrderCard';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { RecheckNotice } from '../../components/providers/Standing';
import { FirstPartNotice } from '../../components/supplier/parts/FirstPartNotice';
import { Screen } from '../../components/ui/Screen';
import { ORDER } from '../../constants/jobKinds';

export default function SupplierOrdersScreen() {
  const { t } = useTranslation();
  const none = {
    icon: 'cube-outline',
    title: t('orders.none'),
    message: t('orders.noneForSupplier'),
  };
  return (
    <ProviderGate servesJobs role="supplier">
      {(supplier) => (
        <Screen
          title={t('orders.title')}
          subtitle={supplier.businessName}
          scroll={false}
          actions={[<NoticeBell key="notices" />]}
        >
          <JobList
            kind={ORDER}
            as="supplier"
            header={
              supplier.verification === 'approved' ? (
                <FirstPartNotice />
              ) : (
                <RecheckNotice provider={supplier} />
              )
            }
            renderJob={(order) => <OrderCard order={order} />}
            empty={none}
          />
        </Screen>
      )}
    </ProviderGate>
  );
}
