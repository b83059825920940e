import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { PartPaymentSheet } from './PartPaymentSheet';
import { ShareJob } from './ShareJob';

/** What comes next for a job with a bill. With `onlyOne`, sharing waits until it is paid. */
export function BillButtons({ booking, onlyOne }) {
  const { t } = useTranslation();
  const [isPaying, setPaying] = useState(false);
  const isOwed = booking.balanceTzs > 0;
  return (
    <>
      {isOwed && (
        <Button icon="cash-outline" label={t('payments.record')} onPress={() => setPaying(true)} />
      )}
      {isPaying && <PartPaymentSheet booking={booking} onClose={() => setPaying(false)} />}
      {isOwed && onlyOne ? null : <ShareJob booking={booking} />}
    </>
  );
}
