import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { PartPaymentSheet } from './PartPaymentSheet';
import { ShareJob } from './ShareJob';

/** What comes next for a job with a bill: a payment, or once it is paid, sharing it. */
export function NextBillButton({ booking }) {
  const { t } = useTranslation();
  const [isPaying, setPaying] = useState(false);
  const isOwed = booking.balanceTzs > 0;
  return (
    <>
      {isOwed && (
        <Button icon="cash-outline" label={t('payments.record')} onPress={() => setPaying(true)} />
      )}
      {isPaying && <PartPaymentSheet booking={booking} onClose={() => setPaying(false)} />}
      {isOwed ? null : <ShareJob booking={booking} />}
    </>
  );
}
