import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOver, turnsOf } from '../../domain/drivers/assignments.js';
import { earns } from '../../domain/money/handIns.js';
import { balanceOf, termsOf } from '../../domain/money/hesabu.js';
import { may } from '../../domain/records/access.js';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { BalanceCard } from './BalanceCard';

/** The present driver's balance, and those of former drivers that are not settled. */
export const Balances = memo(function Balances({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return turnsOf(record)
    .reverse()
    .map((turn) => {
      const balance = balanceOf(record, turn, today);
      if (isOver(turn, today) && !balance?.owedTzs) return null;
      const open = () => navigation.navigate('Hesabu', { id: turn.id });
      if (balance)
        return <BalanceCard key={turn.id} {...{ record, turn, balance }} onPress={open} />;
      if (!may(record.access, 'keep') || !earns(record)) return null;
      const isSet = termsOf(record, turn).rates.length > 0;
      const set = () => navigation.navigate('Terms', { resource: 'rates', assignmentId: turn.id });
      return (
        <Card list key={turn.id}>
          <ListRow
            icon="cash-outline"
            title={
              isSet ? `${t('hesabu.title')}: ${turn.name}` : t('hesabu.setFor', { name: turn.name })
            }
            onPress={isSet ? open : set}
          />
        </Card>
      );
    });
});
