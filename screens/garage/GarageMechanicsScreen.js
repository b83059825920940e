import { useTranslation } from 'react-i18next';
import { MechanicRows } from '../../components/garage/mechanics/MechanicRows';
import { InviteButton } from '../../components/invitations/InviteButton';
import { SentInvitations } from '../../components/invitations/SentInvitations';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Screen } from '../../components/ui/Screen';

export default function GarageMechanicsScreen() {
  const { t } = useTranslation();
  return (
    <ProviderGate role="garage">
      {({ id, businessName }) => (
        <Screen title={t('bookings.garage.mechanics.title')} subtitle={businessName}>
          <MechanicRows as="garage" />
          <InviteButton
            kind="mechanic"
            subjectId={id}
            label={t('bookings.garage.mechanics.invite')}
            help={t('bookings.garage.mechanics.help')}
          />
          <SentInvitations kind="mechanic" subjectId={id} />
        </Screen>
      )}
    </ProviderGate>
  );
}
