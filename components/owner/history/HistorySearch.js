import { useTranslation } from 'react-i18next';
import { totalCost } from '../../../domain/history/costs.js';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { useFormat } from '../../../hooks/useFormat';
import { ChipGroup } from '../../ui/ChipGroup';
import { SearchBox } from '../../ui/SearchBox';
import { Text } from '../../ui/Text';

export function HistorySearch({ filter, onChange, records, found }) {
  const { t } = useTranslation();
  const format = useFormat();
  const used = new Set(records.flatMap(({ kinds }) => kinds));
  const options = WORK_KINDS.filter((kind) => used.has(kind) || kind === filter.kind).map(
    (kind) => ({ value: kind, label: t(`work.${kind}`) }),
  );
  return (
    <>
      <SearchBox
        label={t('history.search')}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipGroup
        scroll
        label={t('history.field.kinds')}
        options={[{ value: null, label: t('common.all') }, ...options]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <Text variant="caption" aria-live="polite">
        {t('history.records', { count: found.length })} · {format.money(totalCost(found))}
      </Text>
    </>
  );
}
