import { useTranslation } from 'react-i18next';
import { formatBillNumber, workBesideLines } from '../../domain/bills/bill.js';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function BalancePill({ balanceTzs }) {
  const { t } = useTranslation();
  if (balanceTzs === 0) return <Pill tone="good" label={t('bills.paid')} />;
  return <Pill tone="bad" label={t('bills.owes')} />;
}

function PaymentRow({ payment, onCorrect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wordsOf = ({ at, amountTzs, method }) => ({
    at: format.dateTime(at),
    amount: format.money(amountTzs),
    method: t(`payments.method.${method}`),
  });
  const { at, amount, method } = wordsOf(payment);
  const label = `${t('bills.payment.correct')}: ${amount}`;
  return (
    <ListRow
      title={`${t('bills.paid')} ${amount}`}
      subtitle={`${method} · ${at}`}
      action={
        onCorrect && (
          <IconButton icon="create-outline" label={label} onPress={() => onCorrect(payment)} />
        )
      }
    >
      {payment.corrections.map((earlier, index) => (
        <Text key={index} variant="caption">
          {t('bills.payment.was', wordsOf(earlier))}
        </Text>
      ))}
    </ListRow>
  );
}

/** The version that stands, what is paid, and the versions before it. */
export function BillCard({ bill, onCorrectPayment, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = bill.versions.at(-1);
  const work = workBesideLines(latest);
  const facts = [
    [t('bookings.odometer'), format.km(latest.odometerKm)],
    [t('bills.nextServiceDate'), format.date(latest.nextServiceDate)],
    [t('bills.nextServiceKm'), format.km(latest.nextServiceKm)],
  ];
  const traceOf = ({ version, action, at, totalTzs, reason }) =>
    t(`bills.trace.${action}`, { version, date: format.date(at), total: format.money(totalTzs) }) +
    (reason ? ` (${reason})` : '');
  return (
    <Card>
      <Row between>
        <Text variant="heading">{t('bills.title', { number: formatBillNumber(bill.number) })}</Text>
        <BalancePill balanceTzs={bill.balanceTzs} />
      </Row>
      {work ? <Text variant="paragraph">{work}</Text> : null}
      {latest.items.map(({ description, amountTzs }, index) => (
        <DetailRow key={index} label={description} value={format.money(amountTzs)} />
      ))}
      {latest.discountTzs > 0 && (
        <DetailRow label={t('bills.discount')} value={`−${format.money(latest.discountTzs)}`} />
      )}
      <Divider dashed />
      <DetailRow total label={t('payments.total')} value={format.money(latest.totalTzs)} />
      {bill.payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} onCorrect={onCorrectPayment} />
      ))}
      {bill.paidTzs > 0 && bill.balanceTzs > 0 && (
        <DetailRow total label={t('bills.balance')} value={format.money(bill.balanceTzs)} />
      )}
      <Divider dashed />
      {facts.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
      {bill.versions.length > 1 && (
        <Text variant="caption">{bill.versions.map(traceOf).join('\n')}</Text>
      )}
      <Text variant="caption">{t('bills.noTaxReceipt')}</Text>
      {children}
    </Card>
  );
}
