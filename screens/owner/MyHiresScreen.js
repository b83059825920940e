import { useTranslation } from 'react-i18next';
import { HireCard } from '../../components/drivers/HireCard';
import { JobList } from '../../components/jobs/JobList';
import { Screen } from '../../components/ui/Screen';
import { HIRE } from '../../constants/jobKinds';

export default function MyHiresScreen({ navigation }) {
  const { t } = useTranslation();
  const action = { label: t('drivers.hire'), onPress: () => navigation.navigate('DriverSearch') };
  return (
    <Screen title={t('hires.mine')} scroll={false} actions={[{ ...action, icon: 'add' }]}>
      <JobList
        kind={HIRE}
        as="owner"
        renderJob={(hire) => <HireCard hire={hire} />}
        empty={{ icon: 'person-outline', title: t('hires.none'), action }}
      />
    </Screen>
  );
}
