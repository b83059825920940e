import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROLE_ICONS } from '../../../constants/roles';
import { mayServeJobs, standingOf } from '../../../domain/providers/profile.js';
import { useActiveRole } from '../../../hooks/account/useProfile';
import { ChangeNotice, StandingNotice, StandingPill } from '../../providers/Standing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';

export function ApplicationCard({ provider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [, openRole] = useActiveRole();
  const { role, verification } = provider;
  return (
    <Card>
      <ListRow
        icon={ROLE_ICONS[role]}
        title={provider.businessName}
        subtitle={`${t(`providers.role.${role}`)} · ${provider.address}`}
      >
        <StandingPill standing={standingOf(provider)} />
      </ListRow>
      {verification === 'approved' ? (
        <ChangeNotice provider={provider} />
      ) : (
        <StandingNotice provider={provider} />
      )}
      {verification === 'rejected' ? null : (
        <Row>
          <Button
            grow
            variant="quiet"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ProviderForm', { role })}
          />
          {mayServeJobs(provider) ? (
            <Button
              grow
              label={t('providers.open')}
              onPress={() => {
                navigation.popToTop();
                openRole(role);
              }}
            />
          ) : null}
        </Row>
      )}
    </Card>
  );
}
