import { useTranslation } from 'react-i18next';
import { PoliceCall } from '../../components/emergency/PoliceCall';
import { OwnRequest } from '../../components/owner/emergency/OwnRequest';
import { ResponderJob } from '../../components/responder/ResponderJob';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useEmergency } from '../../hooks/useEmergency';
import { useFormat } from '../../hooks/useFormat';

export default function EmergencyRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useEmergency(route.params.id);
  const { type, plate, landmark } = query.data ?? {};
  const incident = type && type !== 'other' && t(`emergency.type.${type}`);
  const facts = [incident, format.plate(plate), landmark];
  return (
    <Screen
      title={t('common.emergency')}
      subtitle={facts.filter(Boolean).join(' · ')}
      footer={<PoliceCall />}
    >
      <QueryState query={query}>
        {(request) =>
          request.parties.includes('owner') ? (
            <OwnRequest request={request} />
          ) : (
            <ResponderJob request={request} onDropped={navigation.goBack} />
          )
        }
      </QueryState>
    </Screen>
  );
}
