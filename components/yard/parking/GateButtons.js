import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RESERVATION } from '../../../constants/jobKinds';
import { toast } from '../../../context/dialogs';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { useFormat } from '../../../hooks/useFormat';
import { MoveButtons } from '../../jobs/MoveButtons';
import { PaymentSheet } from '../../providers/PaymentSheet';
import { DetailRow } from '../../ui/DetailRow';

/** Check-in, cancelling and check-out. `refresh` fetches the reservation, and so its charge, again. */
export function GateButtons({ reservation, refresh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const move = useMoveJob(RESERVATION);
  const [paying, setPaying] = useState(false);
  const { id, plate, hourlyRateTzs, charge } = reservation;
  const { hours, amountTzs } = charge ?? {};

  const handlers = {
    async checked_in() {
      const { spaceId, spaceLabel: label } = await move(id, { status: 'checked_in' });
      if (spaceId !== reservation.spaceId)
        toast(t('parking.yard.sendTo', { label }), { tone: 'warning' });
    },
    async completed() {
      await refresh({ throwOnError: true });
      setPaying(true);
    },
  };
  return (
    <>
      <MoveButtons asksReason kind={RESERVATION} job={reservation} handlers={handlers} />
      <PaymentSheet
        visible={paying}
        onClose={() => setPaying(false)}
        subtitle={format.plate(plate)}
        amountTzs={amountTzs}
        confirmLabel={t('parking.yard.checkOutAndRecord')}
        onRecord={(method) => move(id, { status: 'completed', method, amountTzs })}
      >
        <DetailRow label={t('parking.howLong')} value={hours} />
        <DetailRow
          label={t('parking.rate')}
          value={t('parking.perHour', { rate: format.money(hourlyRateTzs) })}
        />
      </PaymentSheet>
    </>
  );
}
