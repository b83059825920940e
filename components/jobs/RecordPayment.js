import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordPayment } from '../../hooks/jobs/useJobs';
import { PaymentSheet } from '../providers/PaymentSheet';
import { Button } from '../ui/Button';

/** The provider's button, while `isPayable` and unpaid, and the sheet that asks how it was paid. */
export function RecordPayment({ kind, job, subjectType, amountTzs, isPayable, variant }) {
  const { t } = useTranslation();
  const record = useRecordPayment(kind);
  const [visible, setVisible] = useState(false);
  return (
    <>
      {isPayable && !job.payment && (
        <Button
          variant={variant}
          icon="cash-outline"
          label={t('payments.record')}
          onPress={() => setVisible(true)}
        />
      )}
      <PaymentSheet
        visible={visible}
        amountTzs={amountTzs}
        onRecord={(method) => record({ subjectType, subjectId: job.id, method })}
        onClose={() => setVisible(false)}
      />
    </>
  );
}
