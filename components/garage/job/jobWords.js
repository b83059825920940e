import { useTranslation } from 'react-i18next';
import { serviceLabel } from '../../../domain/garages/services.js';
import { useFormat } from '../../../hooks/useFormat';
import { customerName } from '../../jobs/parties';

/** A booking in the words that the workshop's cards and headers share. */
export function useJobWords(job) {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    service: serviceLabel(job.serviceName, t),
    slot: `${format.day(job.slotStart)} · ${format.time(job.slotStart)}`,
    vehicle: [job.make, job.model].filter(Boolean).join(' '),
    customer: customerName(job.owner, t),
  };
}
