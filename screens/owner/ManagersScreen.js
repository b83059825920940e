import { useTranslation } from 'react-i18next';
import { InviteButton } from '../../components/invitations/InviteButton';
import { SentInvitations } from '../../components/invitations/SentInvitations';
import { Appointments } from '../../components/owner/managers/Appointments';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useUser } from '../../hooks/account/useProfile';
import { useManagers } from '../../hooks/owner/useManagers';

export default function ManagersScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useManagers();
  const subject = { kind: 'manager', subjectId: useUser().id };
  const { mine, fleets } = query;
  return (
    <Screen title={t('managers.title')}>
      <QueryState query={query}>
        {() => (
          <>
            {fleets.length > 0 && <SectionTitle>{t('managers.iManage')}</SectionTitle>}
            {fleets.length > 0 && <Appointments items={fleets} action="leave" />}
            {mine.length > 0 && <SectionTitle>{t('managers.mine')}</SectionTitle>}
            {mine.length > 0 && <Appointments items={mine} action="remove" />}
          </>
        )}
      </QueryState>
      <SentInvitations {...subject} />
      <InviteButton {...subject} label={t('managers.invite')} help={t('managers.inviteHelp')} />
      <Card list>
        <ListRow
          icon="checkmark-circle-outline"
          tone="good"
          title={t('managers.can')}
          subtitle={t('managers.canHelp')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('managers.cannot')}
          subtitle={t('managers.cannotHelp')}
        />
        <ListRow
          icon="time-outline"
          title={t('managers.changes')}
          onPress={() => navigation.navigate('RecentChanges')}
        />
      </Card>
    </Screen>
  );
}
