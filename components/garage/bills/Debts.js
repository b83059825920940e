import { useTranslation } from 'react-i18next';
import { formatBillNumber } from '../../../domain/bills/bill.js';
import { useDebts } from '../../../hooks/garage/useBills';
import { useFormat } from '../../../hooks/useFormat';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { ListRow } from '../../ui/ListRow';
import { QueryList } from '../../ui/QueryList';

export function Debts({ onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDebts();

  function renderDebt({ bookingId, number, plate, customerName, customerPhone, ...debt }) {
    const who = [format.plate(plate), customerName].filter(Boolean).join(' · ');
    const bill = t('bills.title', { number: formatBillNumber(number) });
    const since = t('bills.money.since', { date: format.date(debt.owedSince) });
    const call = t('bills.money.call', { who: customerName ?? format.plate(plate) });
    return (
      <Card>
        <ListRow
          title={format.money(debt.balanceTzs)}
          subtitle={`${who}\n${bill} · ${since}`}
          action={customerPhone && <CallButton iconOnly phone={customerPhone} label={call} />}
          onPress={() => onOpen(bookingId)}
        />
      </Card>
    );
  }

  return (
    <QueryList
      query={query}
      keyOf={({ bookingId }) => bookingId}
      header={
        query.items.length > 0 && (
          <Card>
            <DetailRow
              total
              label={t('bills.money.owed')}
              value={format.money(query.firstPage.owedTzs)}
            />
          </Card>
        )
      }
      renderItem={renderDebt}
      empty={{
        icon: 'cash-outline',
        title: t('bills.money.noDebts'),
        message: t('bills.money.noDebtsHelp'),
      }}
    />
  );
}
