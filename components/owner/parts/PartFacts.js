import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fitsMake } from '../../../domain/parts/catalogue.js';
import { useMyMakes } from '../../../hooks/owner/useParts';
import { useFormat } from '../../../hooks/useFormat';
import { categoryName } from '../../parts/categoryOptions';
import { makesText, StockPill } from '../../parts/PartCard';
import { PartThumbnail } from '../../parts/PartThumbnail';
import { VerifiedPill } from '../../providers/ProviderCard';
import { Button } from '../../ui/Button';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { DetailRow } from '../../ui/DetailRow';
import { FileViewer } from '../../ui/FileViewer';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** The full photo costs data, so it is fetched only on a tap. */
function Photo({ part }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const thumbnail = <PartThumbnail part={part} size={88} />;
  if (!part.photoUrl) return thumbnail;
  const files = [{ fileUrl: part.photoUrl }];
  return (
    <>
      <Touchable label={t('parts.viewPhoto')} onPress={() => setOpen(true)}>
        {thumbnail}
      </Touchable>
      {isOpen && <FileViewer files={files} title={part.name} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PartFacts({ part }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const myMakes = useMyMakes();
  const { supplier } = part;
  const fitsNone = myMakes.length > 0 && !myMakes.some((make) => fitsMake(part, make));
  return (
    <>
      <Card>
        <Row gap="md">
          <Photo part={part} />
          <Column grow gap="sm">
            <Text variant="heading">{format.money(part.priceTzs)}</Text>
            <StockPill stock={part.stock} />
          </Column>
        </Row>
        <DetailRow label={t('parts.categoryLabel')} value={categoryName(t, part.category)} />
        <DetailRow label={t('parts.fits')} value={makesText(part, t)} />
      </Card>
      {fitsNone && (
        <Notice tone="warning" message={t('parts.notListedFor', { make: myMakes.join(', ') })} />
      )}
      <Card>
        <ListRow
          icon="storefront-outline"
          title={supplier.businessName}
          subtitle={supplier.address}
          action={<CallButton iconOnly phone={supplier.phone} label={t('orders.callSupplier')} />}
        >
          <VerifiedPill />
        </ListRow>
        <Button
          variant="quiet"
          label={t('parts.moreFromSupplier')}
          onPress={() => navigation.push('PartsShop', { supplierId: supplier.id })}
        />
      </Card>
    </>
  );
}
