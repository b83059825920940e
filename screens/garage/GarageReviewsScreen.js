import { useTranslation } from 'react-i18next';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { ReviewList } from '../../components/providers/ReviewList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Stat } from '../../components/ui/Stat';

export default function GarageReviewsScreen() {
  const { t } = useTranslation();
  const summary = ({ ratingAvg, ratingCount }) =>
    ratingCount > 0 ? (
      <Row>
        <Stat value={ratingAvg.toFixed(1)} label={t('reviews.rating')} />
        <Stat value={ratingCount} label={t('reviews.title')} />
      </Row>
    ) : null;
  return (
    <ProviderGate role="garage">
      {(garage) => (
        <Screen title={t('reviews.title')} subtitle={garage.businessName} scroll={false}>
          <ReviewList canReply providerId={garage.id} header={summary(garage)} />
        </Screen>
      )}
    </ProviderGate>
  );
}
