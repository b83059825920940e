import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBill } from '../../../hooks/bills/useBill';
import { BillCard } from '../../bills/BillCard';
import { Button } from '../../ui/Button';
import { QueryState } from '../../ui/QueryState';
import { PartPaymentSheet } from './PartPaymentSheet';
import { ShareJob } from './ShareJob.js';

export function GarageBill({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [payment, setPayment] = useState(null);
  return (
    <>
      <QueryState query={useBill(booking.id)}>
        {(bill) => <BillCard bill={bill} onCorrectPayment={setPayment} />}
      </QueryState>
      {booking.balanceTzs > 0 && <ShareJob booking={booking} />}
      <Button
        variant="link"
        icon="create-outline"
        label={t('bills.correct.open')}
        onPress={() => navigation.navigate('BillForm', { id: booking.id })}
      />
      {payment ? (
        <PartPaymentSheet booking={booking} payment={payment} onClose={() => setPayment(null)} />
      ) : null}
    </>
  );
}
