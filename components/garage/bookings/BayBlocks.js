import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { useBayBlocks } from '../../../hooks/garage/useBookings';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { ListRow } from '../../ui/ListRow';
import { QueryList } from '../../ui/QueryList';
import { Screen } from '../../ui/Screen';
import { BlockBaySheet } from './BlockBaySheet';

function BlockCard({ block, free }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <ListRow icon="lock-closed-outline" title={block.note ?? t('bookings.garage.bays.blocked')} />
      <DetailRow label={t('bookings.garage.bays.from')} value={format.dateTime(block.start)} />
      <DetailRow label={t('bookings.garage.bays.until')} value={format.dateTime(block.end)} />
      <Button
        variant="quiet"
        label={t('bookings.garage.bays.free')}
        onPress={() => free(block).then(() => toast(t('bookings.garage.bays.freed')))}
      />
    </Card>
  );
}

export function BayBlocks({ garageId }) {
  const { t } = useTranslation();
  const { query, block, free } = useBayBlocks(garageId);
  const [sheet, setSheet] = useState({ uses: 0, visible: false });
  return (
    <Screen
      scroll={false}
      title={t('bookings.garage.bays.title')}
      subtitle={t('bookings.garage.bays.help')}
      footer={
        <Button
          icon="add"
          label={t('bookings.garage.bays.block')}
          onPress={() => setSheet({ uses: sheet.uses + 1, visible: true })}
        />
      }
    >
      <QueryList
        query={query}
        renderItem={(item) => <BlockCard block={item} free={free} />}
        empty={{
          icon: 'lock-open-outline',
          title: t('bookings.garage.bays.none'),
          message: t('bookings.garage.bays.noneHelp'),
        }}
      />
      {sheet.uses > 0 && (
        <BlockBaySheet
          key={sheet.uses}
          visible={sheet.visible}
          onClose={() => setSheet({ ...sheet, visible: false })}
          block={block}
        />
      )}
    </Screen>
  );
}
