import { useTranslation } from 'react-i18next';
import { InvitationCard } from '../../components/invitations/InvitationCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useUser } from '../../hooks/account/useProfile';
import { useFormat } from '../../hooks/useFormat';
import { useInvitation } from '../../hooks/useInvitations';

/** Where an invitation's link leads. */
export default function InvitationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { phone, email } = useUser();
  const query = useInvitation(route.params.id);
  const contact = [format.phone(phone), email].filter(Boolean).join(', ');
  return (
    <Screen title={t('invitations.one')}>
      {[400, 404].includes(query.error?.status) ? (
        <EmptyState
          icon="mail-open-outline"
          title={t('invitations.notMine')}
          message={t('invitations.notMineHelp', { contact })}
          action={{ label: t('common.account'), onPress: () => navigation.navigate('Account') }}
        />
      ) : (
        <QueryState query={query}>{(one) => <InvitationCard invitation={one} />}</QueryState>
      )}
    </Screen>
  );
}
