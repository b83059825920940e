import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EMERGENCY } from '../../constants/jobKinds';
import { useFormat } from '../../hooks/useFormat';
import { JobCard } from '../jobs/JobCard';

export function EmergencyCard({ request, as }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, type, provider, owner, createdAt } = request;
  return (
    <JobCard
      kind={EMERGENCY}
      job={request}
      title={type === 'other' ? t('common.emergency') : t(`emergencies.type.${type}`)}
      lines={[
        as === 'owner' ? provider?.businessName : owner.displayName,
        format.dateTime(createdAt),
      ]}
      onPress={() => navigation.navigate('EmergencyRequest', { id })}
    />
  );
}
