import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { useBayBlocks } from '../../../hooks/garage/useWorkshop';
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
      <ListRow icon="lock-closed-outline" title={block.note ?? t('workshop.bays.blocked')} />
      <DetailRow label={t('workshop.bays.from')} value={format.dateTime(block.start)} />
      <DetailRow label={t('workshop.bays.until')} value={format.dateTime(block.end)} />
      <Button
        variant="quiet"
        label={t('workshop.bays.free')}
        onPress={() => free(block).then(() => toast(t('workshop.bays.freed')))}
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
      title={t('workshop.bays.title')}
      subtitle={t('workshop.bays.help')}
      footer={
        <Button
          icon="add"
          label={t('workshop.bays.block')}
          onPress={() => setSheet({ uses: sheet.uses + 1, visible: true })}
        />
      }
    >
      <QueryList
        query={query}
        renderItem={(item) => <BlockCard block={item} free={free} />}
        empty={{
          icon: 'lock-open-outline',
          title: t('workshop.bays.none'),
          message: t('workshop.bays.noneHelp'),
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
