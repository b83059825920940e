import { useTranslation } from 'react-i18next';
import { filtersOf } from '../../../domain/fleet/filters.js';
import { useFleetWords } from '../../../hooks/owner/useFleetWords';
import { useToday } from '../../../hooks/useToday';
import { ChipGroup } from '../../ui/ChipGroup';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function FleetFilters({ rows, wide, value, onChange }) {
  const { t } = useTranslation();
  const words = useFleetWords();
  const options = filtersOf(rows, useToday(), value).map((filter) => ({
    ...filter,
    label: wide ? words.group(filter.value) : `${words.group(filter.value)} · ${filter.count}`,
  }));
  const shared = { options, value, onChange, label: t('fleet.filter') };
  return wide ? <SegmentedControl {...shared} /> : <ChipGroup scroll {...shared} />;
}
