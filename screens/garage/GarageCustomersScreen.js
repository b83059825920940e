import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerList } from '../../components/garage/customers/CustomerList';
import { DueBackList } from '../../components/garage/customers/DueBackList';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useCustomersOnFocus, useDueBack } from '../../hooks/garage/useCustomers';

function Customers({ garage }) {
  const { t } = useTranslation();
  const [view, setView] = useState('all');
  const [search, setSearch] = useState('');
  const due = useDueBack();
  useCustomersOnFocus();
  const options = [
    { value: 'all', label: t('customers.all') },
    { value: 'due', label: t('customers.due.title'), count: due.items.length || undefined },
  ];
  return (
    <Screen
      scroll={false}
      title={t('customers.title')}
      top={
        <Column gap="sm">
          <SegmentedControl options={options} value={view} onChange={setView} />
          {view === 'all' && (
            <SearchBox label={t('customers.search')} value={search} onChange={setSearch} />
          )}
        </Column>
      }
    >
      {view === 'all' ? (
        <CustomerList search={search} />
      ) : (
        <DueBackList query={due} garage={garage} />
      )}
    </Screen>
  );
}

export default function GarageCustomersScreen() {
  return (
    <ProviderGate servesJobs role="garage">
      {(garage) => <Customers garage={garage} />}
    </ProviderGate>
  );
}
