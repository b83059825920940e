import { useTranslation } from 'react-i18next';
import { ReviewList } from '../../components/providers/ReviewList';
import { Screen } from '../../components/ui/Screen';
import { useMyProviders } from '../../hooks/providers/useMyProvider';

export default function ProviderReviewsScreen({ route }) {
  const { t } = useTranslation();
  const { providerId } = route.params;
  const own = useMyProviders().data?.items.find(({ id }) => id === providerId);
  return (
    <Screen title={t('reviews.title')} scroll={false}>
      <ReviewList providerId={providerId} canReply={own?.verification === 'approved'} />
    </Screen>
  );
}
