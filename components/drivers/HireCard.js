import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HIRE } from '../../constants/jobKinds';
import { useFormat } from '../../hooks/useFormat';
import { JobCard } from '../jobs/JobCard';
import { MoveButtons } from '../jobs/MoveButtons';
import { isProvider, otherPartyName } from '../jobs/parties';
import { periodText } from '../jobs/periodText';

export function HireCard({ hire }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, status, pickup, priceTzs, payment } = hire;
  const isUnpaid = status === 'completed' && !payment;
  return (
    <JobCard
      kind={HIRE}
      job={hire}
      title={otherPartyName(hire, t)}
      lines={[
        periodText(hire, t, format),
        pickup,
        [format.money(priceTzs), isUnpaid && t('hires.unpaid')].filter(Boolean).join(' · '),
      ]}
      onPress={() => navigation.navigate('Hire', { id })}
    >
      {isProvider(hire) && status === 'requested' && (
        <MoveButtons asksReason kind={HIRE} job={hire} />
      )}
    </JobCard>
  );
}
