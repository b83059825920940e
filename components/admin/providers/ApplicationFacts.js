import { useTranslation } from 'react-i18next';
import { asSent, standingOf } from '../../../domain/providers/profile.js';
import { useFormat } from '../../../hooks/useFormat';
import { formatPosition } from '../../places/PositionField';
import { StandingPill } from '../../providers/Standing';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { FileThumbnails } from '../../ui/FileThumbnails';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

export function ApplicationFacts({ provider: stored }) {
  const { t } = useTranslation();
  const provider = asSent(stored);
  const format = useFormat();
  const isDriver = provider.role === 'driver';
  const licence = isDriver ? t('providers.drivingLicence') : t('providers.businessLicence');
  return (
    <>
      {stored.pendingChange ? (
        <Notice
          title={t('admin.change')}
          message={t('admin.changeHelp', { name: stored.businessName })}
        />
      ) : null}
      <Card>
        <Row between wrap>
          <Text variant="heading">{licence}</Text>
          <StandingPill standing={stored.pendingChange ? 'pending' : standingOf(provider)} />
        </Row>
        <FileThumbnails files={[{ fileUrl: provider.licencePhotoUrl }]} title={licence} />
        <Text variant="caption">{t('admin.checkLicence')}</Text>
        {isDriver ? (
          <>
            <DetailRow label={t('providers.classes')} value={provider.licenceClasses.join(', ')} />
            <DetailRow
              label={t('providers.licenceExpiry')}
              value={format.date(provider.licenceExpiryDate)}
            />
          </>
        ) : null}
      </Card>
      <Card>
        <DetailRow label={t('admin.applicant')} value={provider.applicantName} />
        <DetailRow label={t('providers.form.address')} value={provider.address} />
        <DetailRow label={t('providers.form.position')} value={formatPosition(provider)} />
        <CallButton phone={provider.phone} label={format.phone(provider.phone)} />
      </Card>
    </>
  );
}

export function DecisionHistory({ provider }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (provider.decisions.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('admin.decisions')}</SectionTitle>
      <Card list>
        {provider.decisions.map(
          ({ revision, decision, reason, businessName, decidedByName, at }) => (
            <ListRow
              key={revision}
              title={t(`providers.standing.${decision}`)}
              subtitle={`${decidedByName ?? t('admin.formerAdmin')} · ${format.date(at)}, ${format.time(at)}`}
            >
              {businessName === provider.businessName ? null : (
                <Text variant="caption">{t('admin.thenNamed', { name: businessName })}</Text>
              )}
              {reason ? <Text>{reason}</Text> : null}
            </ListRow>
          ),
        )}
      </Card>
    </>
  );
}
