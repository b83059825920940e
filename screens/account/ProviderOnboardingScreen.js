import { useTranslation } from 'react-i18next';
import { StandingPill } from '../../components/providers/Standing';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ROLE_ICONS } from '../../constants/roles';
import { standingOf } from '../../domain/providers/profile.js';
import { PROVIDER_ROLES } from '../../domain/roles.js';
import { useMyProviders } from '../../hooks/providers/useMyProvider';

export default function ProviderOnboardingScreen({ navigation }) {
  const { t } = useTranslation();

  function roleRow(role, held) {
    const open = () =>
      held ? navigation.navigate('MyApplications') : navigation.navigate('ProviderForm', { role });
    return (
      <ListRow
        key={role}
        icon={ROLE_ICONS[role]}
        title={t(`providers.role.${role}`)}
        subtitle={t(`providers.roleHelp.${role}`)}
        onPress={open}
      >
        {held ? <StandingPill standing={standingOf(held)} /> : null}
      </ListRow>
    );
  }

  return (
    <Screen title={t('providers.addRole')} subtitle={t('providers.addRoleHelp')}>
      <QueryState query={useMyProviders()}>
        {({ items }) => (
          <Card list>
            {PROVIDER_ROLES.map((role) =>
              roleRow(
                role,
                items.find((own) => own.role === role),
              ),
            )}
          </Card>
        )}
      </QueryState>
      <Notice tone="neutral" message={t('providers.mechanicsAreInvited')} />
    </Screen>
  );
}
