import { useTranslation } from 'react-i18next';
import { BillForm } from '../../components/garage/bills/BillForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { useBill } from '../../hooks/bills/useBill';

export default function BillFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useBill(route.params.id);
  return (
    <FreshRecord query={query} title={t('bills.correct.open')}>
      <BillForm bill={query.data} onDone={() => navigation.goBack()} />
    </FreshRecord>
  );
}
