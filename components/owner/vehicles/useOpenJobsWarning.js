import { useTranslation } from 'react-i18next';
import { useOpenJobs } from '../../../hooks/owner/useOpenJobs';

/** Gives `await warning()`: a sentence on this vehicle's open jobs, which deleting it does not cancel, or null. */
export function useOpenJobsWarning(vehicleId) {
  const { t } = useTranslation();
  const queries = Object.entries(useOpenJobs());

  async function describe([kind, query]) {
    const { data } = query.isLoading ? await query.refetch({ cancelRefetch: false }) : query;
    const jobs = data?.pages.flatMap(({ items }) => items) ?? [];
    const count = jobs.filter((job) => job.vehicleId === vehicleId).length;
    return count > 0 && t(`bookings.openJobs.${kind}`, { count });
  }

  return async () => {
    const jobs = (await Promise.all(queries.map(describe))).filter(Boolean).join(', ');
    return jobs ? t('bookings.openJobs.warning', { jobs }) : null;
  };
}
