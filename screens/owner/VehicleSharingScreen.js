import { useTranslation } from 'react-i18next';
import { InviteButton } from '../../components/invitations/InviteButton';
import { SentInvitations } from '../../components/invitations/SentInvitations';
import { VehicleDrivers } from '../../components/owner/driving/VehicleDrivers';
import { MyAccess } from '../../components/owner/sharing/MyAccess';
import { PeopleWithAccess } from '../../components/owner/sharing/PeopleWithAccess';
import { WhatIsShared } from '../../components/owner/sharing/WhatIsShared';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Notice } from '../../components/ui/Notice';
import { Plate } from '../../components/ui/Plate';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { may } from '../../domain/records/access.js';
import { vehicleName } from '../../domain/vehicleName.js';
import { useVehicleStanding } from '../../hooks/owner/usePapers';
import { useVehicleAccess } from '../../hooks/owner/useSharing';

function OwnersView({ vehicleId, query }) {
  const { t } = useTranslation();
  if (query.error?.reason === 'not_found') return <Notice message={t('sharing.notSentYet')} />;
  const subject = { kind: 'vehicle', subjectId: vehicleId };
  return (
    <>
      <SectionTitle>{t('sharing.whoHasAccess')}</SectionTitle>
      <QueryState query={query}>
        {({ items }) => <PeopleWithAccess vehicleId={vehicleId} people={items} />}
      </QueryState>
      <SentInvitations {...subject} />
      <InviteButton {...subject} label={t('sharing.invite')} help={t('sharing.inviteHelp')} />
    </>
  );
}

export default function VehicleSharingScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const standing = useVehicleStanding(vehicleId);
  const query = useVehicleAccess(vehicleId);
  if (!standing) return <RecordNotHere title={t('vehicles.gone')} />;

  const { vehicle, access } = standing;
  return (
    <Screen
      title={t('sharing.title')}
      subtitle={vehicleName(vehicle)}
      right={<Plate plate={vehicle.plate} />}
    >
      {may(access, 'keep') ? (
        <OwnersView vehicleId={vehicleId} query={query} />
      ) : (
        <QueryState query={query}>
          {(access) => <MyAccess vehicleId={vehicleId} access={access} />}
        </QueryState>
      )}
      {may(access, 'keep') && <VehicleDrivers standing={standing} />}
      <SectionTitle>{t('sharing.whatIsShared')}</SectionTitle>
      <WhatIsShared standing={standing} />
    </Screen>
  );
}
