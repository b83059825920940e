import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';

export default function ActivityScreen({ navigation, links }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.activity')} subtitle={t('common.activityHelp')}>
      {links.length === 0 ? (
        <EmptyState icon="receipt-outline" title={t('common.nothingYet')} />
      ) : (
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
      )}
    </Screen>
  );
}
