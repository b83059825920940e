import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useVehiclesInside } from '../../../hooks/yard/useParking';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

/** What a yard that has lost its approval can still check out. */
export function VehiclesInside({ onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { items } = useVehiclesInside();
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('parking.yard.stillInside')}</SectionTitle>
      <Card list>
        {items.map((inside) => (
          <ListRow
            key={inside.id}
            title={format.plate(inside.plate)}
            subtitle={t('parking.spaceNamed', { label: inside.spaceLabel })}
            right={inside.code}
            onPress={() => onOpen(inside)}
          />
        ))}
      </Card>
    </>
  );
}
