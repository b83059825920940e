import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROLE_ICONS } from '../../constants/roles';
import { mayServeJobs } from '../../domain/providers/profile.js';
import { useMyProvider } from '../../hooks/providers/useMyProvider';
import { NoticeBell } from '../owner/reminders/NoticeBell';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { StandingNotice } from './Standing';

/**
 * A role's screen while my profile is approved; otherwise a screen that says why not:
 * `<ProviderGate role="yard">{(yard) => <Dashboard yard={yard} />}</ProviderGate>`
 * One that `servesJobs` stays open while a new name or licence is checked.
 * `unfinished` is shown there, for work that a profile may finish without its approval.
 */
export function ProviderGate({ role, children, servesJobs, unfinished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMyProvider(role);
  const { provider } = query;
  const isOpen = servesJobs ? mayServeJobs(provider) : provider?.verification === 'approved';
  if (isOpen) return children(provider);

  const apply = () => navigation.navigate('ProviderForm', { role });
  return (
    <Screen
      title={t(`providers.role.${role}`)}
      subtitle={provider?.businessName}
      actions={[<NoticeBell key="notices" />]}
    >
      <QueryState query={query}>
        {() =>
          provider ? (
            <>
              <StandingNotice provider={provider} />
              <Button
                variant="quiet"
                label={t('providers.myApplications')}
                onPress={() => navigation.navigate('MyApplications')}
              />
              {unfinished}
            </>
          ) : (
            <EmptyState
              icon={ROLE_ICONS[role]}
              title={t('providers.notApplied')}
              message={t(`providers.roleHelp.${role}`)}
              action={{ label: t('providers.apply'), onPress: apply }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
