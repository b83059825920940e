import { useTranslation } from 'react-i18next';
import { OpenJobs } from '../../components/owner/activity/OpenJobs';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';

export default function ActivityScreen({ navigation, links }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.activity')} subtitle={t('common.activityHelp')}>
      <OpenJobs />
      <SectionTitle>{t('jobs.everything')}</SectionTitle>
      <Card list>
        {links.map(({ name, icon, label }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(label)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Card>
    </Screen>
  );
}
