import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Debts } from '../../components/garage/bills/Debts';
import { ExportSheet } from '../../components/garage/bills/ExportSheet';
import { DayPayments } from '../../components/providers/DayPayments';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const VIEWS = ['debts', 'takings'];

function Money({ garage, onOpen }) {
  const { t } = useTranslation();
  const [view, setView] = useState(VIEWS[0]);
  const [isExporting, setExporting] = useState(false);
  const options = VIEWS.map((value) => ({ value, label: t(`bills.money.${value}`) }));
  return (
    <Screen
      title={t('bills.money.title')}
      subtitle={garage.businessName}
      scroll={false}
      actions={[
        {
          icon: 'download-outline',
          label: t('bills.money.export'),
          onPress: () => setExporting(true),
        },
      ]}
      top={<SegmentedControl options={options} value={view} onChange={setView} />}
    >
      {view === 'debts' ? (
        <Debts onOpen={onOpen} />
      ) : (
        <DayPayments role="garage" emptyHelp={t('bills.money.noPaymentsHelp')} onOpen={onOpen} />
      )}
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}

export default function GarageMoneyScreen({ navigation }) {
  const open = (id) => navigation.navigate('GarageBooking', { id });
  return (
    <ProviderGate servesJobs role="garage">
      {(garage) => <Money garage={garage} onOpen={open} />}
    </ProviderGate>
  );
}
