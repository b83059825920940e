import { useTranslation } from 'react-i18next';
import { FireCall } from '../../components/emergencies/FireCall';
import { PoliceCall } from '../../components/emergencies/PoliceCall';
import { OwnRequest } from '../../components/owner/emergencies/OwnRequest';
import { ResponderEmergency } from '../../components/responder/emergencies/ResponderEmergency';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useEmergency } from '../../hooks/useEmergency';
import { useFormat } from '../../hooks/useFormat';

export default function EmergencyRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useEmergency(route.params.id);
  const { type, plate, landmark } = query.data ?? {};
  const incident = type && type !== 'other' && t(`emergencies.type.${type}`);
  const facts = [incident, format.plate(plate), landmark];
  return (
    <Screen
      title={t('common.emergency')}
      subtitle={facts.filter(Boolean).join(' · ')}
      footer={
        <>
          <PoliceCall />
          <FireCall />
        </>
      }
    >
      <QueryState query={query}>
        {(request) =>
          request.parties.includes('owner') ? (
            <OwnRequest request={request} />
          ) : (
            <ResponderEmergency request={request} onDropped={navigation.goBack} />
          )
        }
      </QueryState>
    </Screen>
  );
}
