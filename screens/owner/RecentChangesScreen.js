import { useTranslation } from 'react-i18next';
import { ChangeCard } from '../../components/owner/managers/ChangeCard';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useRecentChanges } from '../../hooks/owner/useManagers';

export default function RecentChangesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('managers.changes')} scroll={false}>
      <QueryList
        query={useRecentChanges()}
        renderItem={(change) => <ChangeCard change={change} />}
        empty={{
          icon: 'time-outline',
          title: t('managers.noChanges'),
          message: t('managers.noChangesHelp'),
        }}
      />
    </Screen>
  );
}
