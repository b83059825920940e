import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';

export default function ActivityScreen({ navigation, links }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.activity')} subtitle={t('common.activityHelp')}>
      <Card list>
        {links.map(({ name, icon, label, hint }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(label)}
            subtitle={hint && t(hint)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Card>
    </Screen>
  );
}
