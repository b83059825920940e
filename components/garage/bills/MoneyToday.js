import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDebts } from '../../../hooks/garage/useBills';
import { useTakings } from '../../../hooks/jobs/usePayments';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** The board's way to the takings and to who owes. */
export function MoneyToday() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const taken = format.money(useTakings('garage', useToday()).data?.totalTzs);
  const owed = format.money(useDebts({ limit: 1 }).firstPage?.owedTzs);
  return (
    <Card>
      <ListRow
        icon="cash-outline"
        title={t('bills.money.title')}
        subtitle={taken && owed ? t('bills.money.today', { taken, owed }) : undefined}
        onPress={() => navigation.navigate('GarageMoney')}
      />
    </Card>
  );
}
