import { useTranslation } from 'react-i18next';
import { useNotices } from '../../../hooks/useNotices';
import { openLink } from '../../../utils/links';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** The latest offer alone: an answered one leaves the notices, and the next takes its place. */
export function OfferedRecords() {
  const { t } = useTranslation();
  const offer = useNotices().items.find(({ type }) => type === 'recordOffered');
  if (!offer) return null;
  return (
    <Card list>
      <ListRow
        icon="construct-outline"
        title={t('claims.offered')}
        subtitle={offer.params.garage}
        onPress={() => openLink(offer.link)}
      />
    </Card>
  );
}
