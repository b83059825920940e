import { useTranslation } from 'react-i18next';
import {
  ApplicationFacts,
  DecisionHistory,
} from '../../components/admin/providers/ApplicationFacts';
import { DecisionButtons } from '../../components/admin/providers/DecisionButtons';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { asSent } from '../../domain/providers/profile.js';
import { useApplication } from '../../hooks/admin/useApplications';

export default function AdminApplicationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useApplication(route.params.id);
  const provider = query.data;
  return (
    <Screen
      title={provider ? asSent(provider).businessName : t('admin.title')}
      subtitle={provider && t(`providers.role.${provider.role}`)}
      footer={
        provider && <DecisionButtons provider={provider} onDecided={() => navigation.goBack()} />
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <>
            <ApplicationFacts provider={loaded} />
            <DecisionHistory provider={loaded} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
