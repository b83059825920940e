import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReviewsOf } from '../../hooks/providers/useReviews';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { QueryState } from '../ui/QueryState';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { ReviewCard } from './ReviewCard';

const SHOWN = 3;

/** A profile's section of reviews: the newest few, and a way to the rest. */
export function LatestReviews({ providerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReviewsOf(providerId, SHOWN);
  const none = (
    <Card>
      <Text color="secondary">{t('reviews.noneHelp')}</Text>
    </Card>
  );
  const cards = query.items.map((review) => <ReviewCard key={review.id} review={review} />);
  return (
    <Column>
      <SectionTitle>{t('reviews.title')}</SectionTitle>
      <QueryState query={query}>{() => (cards.length > 0 ? cards : none)}</QueryState>
      {query.hasNextPage ? (
        <Button
          variant="quiet"
          label={t('reviews.seeAll')}
          onPress={() => navigation.navigate('ProviderReviews', { providerId })}
        />
      ) : null}
    </Column>
  );
}
