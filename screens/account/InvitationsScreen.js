import { useTranslation } from 'react-i18next';
import { InvitationCard } from '../../components/invitations/InvitationCard';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useReceivedInvitations } from '../../hooks/useInvitations';

export default function InvitationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('invitations.title')} scroll={false}>
      <QueryList
        query={useReceivedInvitations()}
        renderItem={(invitation) => <InvitationCard invitation={invitation} />}
        empty={{
          icon: 'mail-open-outline',
          title: t('invitations.none'),
          message: t('invitations.noneHelp'),
        }}
      />
    </Screen>
  );
}
