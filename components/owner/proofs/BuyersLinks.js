import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_DAYS } from '../../../domain/history/trail.js';
import { useProofs } from '../../../hooks/owner/useProofs';
import { useUnsentEdits } from '../../../hooks/useRecordEdits';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { LinkCard } from './LinkCard';

export function BuyersLinks({ vehicle }) {
  const { t } = useTranslation();
  const { query, make, withdraw } = useProofs(vehicle.id);
  const hasUnsent = useUnsentEdits().some(({ vehicleId }) => vehicleId === vehicle.id);
  const [costs, setCosts] = useState(false);
  const [seenIds, setSeenIds] = useState([]);
  return (
    <QueryState query={query}>
      {({ items }) => (
        <>
          {hasUnsent && <Notice tone="warning" message={t('proofs.unsent')} />}
          {items.map((link) => (
            <LinkCard
              key={link.id}
              link={link}
              vehicle={vehicle}
              isSeen={seenIds.includes(link.id)}
              onSeen={() => setSeenIds((ids) => [...ids, link.id])}
              onWithdraw={() => withdraw(link.id)}
            />
          ))}
          <Card>
            <Text>{t('proofs.shows')}</Text>
            <Text variant="strong">{t('proofs.hides')}</Text>
            <SwitchRow
              label={t('proofs.withCosts')}
              hint={t('proofs.withCostsHelp')}
              value={costs}
              onChange={setCosts}
            />
            <Button
              variant={items.length > 0 ? 'dark' : 'accent'}
              label={t('proofs.make')}
              onPress={() => make({ costs })}
            />
            <Text variant="caption">{t('proofs.lasts', { days: LINK_DAYS })}</Text>
          </Card>
        </>
      )}
    </QueryState>
  );
}
