import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HIRES } from '../../hooks/driver/useDrivers';
import { useFormat } from '../../hooks/useFormat';
import { JobCard } from '../jobs/JobCard';
import { MoveButtons } from '../jobs/MoveButtons';

export const isMyJob = ({ parties }) => parties.includes('provider');

/** The name and phone of whoever the viewer deals with. */
export function otherParty(hire, t) {
  const { owner, provider } = hire;
  return isMyJob(hire)
    ? { name: owner.displayName ?? t('jobs.formerCustomer'), phone: owner.phone }
    : { name: provider.businessName ?? t('jobs.formerProvider'), phone: provider.phone };
}

export function HireCard({ hire }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, status, start, end, pickup, priceTzs, payment } = hire;
  const isUnpaid = status === 'completed' && !payment;
  return (
    <JobCard
      kind={HIRES}
      job={hire}
      title={otherParty(hire, t).name}
      lines={[
        t('hires.period', { start: format.dateTime(start), end: format.dateTime(end) }),
        pickup,
        [format.money(priceTzs), isUnpaid && t('hires.unpaid')].filter(Boolean).join(' · '),
      ]}
      onPress={() => navigation.navigate('Hire', { id })}
    >
      {isMyJob(hire) && status === 'requested' && (
        <MoveButtons asksReason kind={HIRES} job={hire} />
      )}
    </JobCard>
  );
}
