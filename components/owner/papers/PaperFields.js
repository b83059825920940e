import { useTranslation } from 'react-i18next';
import { isPersonal } from '../../../domain/records/paperPresets.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/DateField';
import { Notice } from '../../ui/Notice';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { PaperNameFields } from './PaperKindFields';

/** Asks whether the paper `renews` or `replaces` this other one. */
export function LinkQuestion({ name, other }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  return (
    <Card>
      <SwitchField
        name={name}
        label={t(`papers.${name}`, { name: words.shortName(other) })}
        hint={t(`papers.${name}Help`, { validity: words.validity(other) })}
      />
    </Card>
  );
}

export function GapNotice({ gap }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  return gap ? <Notice tone="warning" title={t('papers.gap')} message={words.gap(gap)} /> : null;
}

/** Says that the paper is already stored as `copy`, and what saving it will do. */
export function CopyNotice({ copy, hasFile }) {
  const { t } = useTranslation();
  const addsFile = hasFile && !copy.fileUrl;
  return (
    <Notice
      tone="neutral"
      title={t('reading.copy')}
      message={t(addsFile ? 'reading.copyGetsFile' : 'reading.copyHelp')}
    >
      {hasFile && !addsFile && <SwitchField name="again" label={t('reading.again')} />}
    </Notice>
  );
}

/** All that a paper can do without. `gap` and `startsOn` come from `placePaper`. */
export function OptionalFields({ form, typed, gap, startsOn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const issueHint =
    startsOn && !typed.issueDate
      ? t('papers.assumedStart', { date: format.date(startsOn) })
      : t('papers.issueDateHelp');
  return (
    <>
      <DateField name="issueDate" label={t('papers.issueDate')} hint={issueHint} />
      <GapNotice gap={gap} />
      <PaperNameFields form={form} />
      <TextField
        name="number"
        label={t('papers.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField name="issuer" label={t('papers.issuer')} autoCapitalize="words" />
      <TextField
        multiline
        name="note"
        label={t('papers.note')}
        hint={t(isPersonal(typed) ? 'papers.noteHidden' : 'papers.noteShared')}
      />
      {typed.preset !== 'driving_licence' && (
        <SwitchField name="personal" label={t('papers.personal')} hint={t('papers.personalHelp')} />
      )}
    </>
  );
}
