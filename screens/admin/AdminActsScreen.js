import { useTranslation } from 'react-i18next';
import { ActCard } from '../../components/admin/desk/ActCard';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useActs } from '../../hooks/admin/useDesk';

export default function AdminActsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useActs();
  const opener = (id) => (id ? () => navigation.navigate('AdminAccount', { id }) : undefined);
  return (
    <Screen title={t('desk.record')} scroll={false}>
      <QueryList
        query={query}
        renderItem={(act) => <ActCard act={act} onPress={opener(act.userId)} />}
        empty={{ icon: 'list-outline', title: t('desk.noActs'), message: t('desk.noActsHelp') }}
      />
    </Screen>
  );
}
