import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readDate } from '../../../domain/dates.js';
import { neverExpires } from '../../../domain/records/paperPresets.js';
import { suggestedExpiries } from '../../../domain/records/papers.js';
import { useFormat } from '../../../hooks/useFormat';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { DateField } from '../../ui/DateField';

/** A usual validity is offered and never filled in: only the paper itself can say when it ends. */
export function ExpiryField({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = ['type', 'preset', 'issueDate', 'expiryDate'];
  const [type, preset, issued, expires] = useWatch({ control: form.control, name });
  const issueDate = readDate(issued).value;
  const suggestions = suggestedExpiries({ type, preset, issueDate });
  const isTaken = suggestions.some(({ date }) => date === readDate(expires).value);
  const emptyHint = neverExpires({ type }) ? 'papers.noExpiry' : 'papers.noDateHelp';
  const take = (date) =>
    form.setValue('expiryDate', date, { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <DateField
        name="expiryDate"
        label={t('papers.expiryDate')}
        hint={t(expires ? 'papers.expiryHelp' : emptyHint)}
        min={issueDate}
      />
      {suggestions.length > 0 && !isTaken && (
        <ChipRow scroll>
          {suggestions.map(({ months, date }) => (
            <Chip
              key={months}
              label={t('papers.suggestion', { count: months, date: format.date(date) })}
              onPress={() => take(date)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
