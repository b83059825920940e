import { useTranslation } from 'react-i18next';
import { ROLE_ICONS } from '../../constants/roles';
import { formatDistance } from '../../domain/geo.js';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Rating } from './Rating';

export function VerifiedPill() {
  const { t } = useTranslation();
  return <Pill tone="good" icon="shield-checkmark" label={t('providers.verified')} />;
}

/** A listed provider with its verified mark, rating and distance. `pills` go beside the mark. */
export function ProviderCard({ provider, pills, rated = true, onPress, children }) {
  const { role, businessName, address, distanceKm } = provider;
  return (
    <Card {...(onPress && { onPress })}>
      <ListRow icon={ROLE_ICONS[role]} title={businessName} subtitle={address} />
      <Row wrap>
        {distanceKm === undefined ? null : (
          <Pill icon="navigate-outline" label={formatDistance(distanceKm)} />
        )}
        <VerifiedPill />
        {pills}
        {rated ? <Rating provider={provider} /> : null}
      </Row>
      {children}
    </Card>
  );
}
