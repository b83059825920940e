import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { readDate } from '../../../domain/dates.js';
import { placePaper } from '../../../domain/records/paperPlace.js';
import { isPersonal, kindOf, neverExpires } from '../../../domain/records/paperPresets.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useSavePaper } from '../../../hooks/owner/useSavePaper';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/DateField';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Plate } from '../../ui/Plate';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { ExpiryField } from './ExpiryField';
import { firstPaper, paperDefaults, paperSchema } from './paperForm';
import { PaperKindFields, PaperNameFields } from './PaperKindFields';

const WATCHED = [
  'type',
  'preset',
  'title',
  'issueDate',
  'expiryDate',
  'renews',
  'replaces',
  'personal',
];
const dateIn = (text) => (text ? (readDate(text).value ?? null) : null);

/** Asks whether the paper `renews` or `replaces` this other one. */
function LinkQuestion({ name, other }) {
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

/** `edited` and `renewed` come from `usePaper`; with neither, a paper of `kind` is added. */
export function DocumentForm({ standing, edited, renewed, kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = usePaperWords();
  const today = useToday();
  const savePaper = useSavePaper(standing);
  const [first] = useState(() => firstPaper({ edited, renewed, kind, today }));
  const [defaults] = useState(() => paperDefaults(first, edited));
  // The list as it was, or a new paper would offer to renew itself while it is being saved.
  const [documents] = useState(standing.documents);

  function placeOf({ type, preset, title, issueDate, expiryDate, renews, replaces }) {
    const dates = { issueDate: dateIn(issueDate), expiryDate: dateIn(expiryDate) };
    const paper = { id: 'new', ...first, type, preset, title, ...dates };
    return placePaper(documents, paper, { renews, replaces, today });
  }

  const form = useZodForm({
    schema: paperSchema,
    defaults,
    async onSubmit(values) {
      const { files, renews, replaces, ...fields } = values;
      const { links, replaced } = placeOf(values);
      await savePaper({
        fields: { ...fields, ...links },
        files,
        replaced,
        before: edited?.document,
        filesBefore: defaults.files,
      });
      if (!fields.expiryDate && !neverExpires(fields)) toast(t('papers.savedUndated'));
      navigation.goBack();
    },
  });
  const watched = useWatch({ control: form.control, name: WATCHED });
  const typed = Object.fromEntries(WATCHED.map((name, index) => [name, watched[index]]));
  const { renewable, replaceable, gap, startsOn } = placeOf(typed);
  const issueHint =
    startsOn && !typed.issueDate
      ? t('papers.assumedStart', { date: format.date(startsOn) })
      : t('papers.issueDateHelp');
  const adding = renewed
    ? t('papers.renewNamed', { name: words.shortName(renewed.document) })
    : t('papers.add');

  return (
    <Screen
      title={edited ? t('papers.edit') : adding}
      right={<Plate plate={standing.vehicle.plate} />}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <PaperKindFields form={form} fixedType={Boolean(renewed)} />
        <ExpiryField form={form} />
        {renewable && !(renewed && kindOf(typed) === kindOf(first)) && (
          <LinkQuestion name="renews" other={renewable} />
        )}
        {replaceable && <LinkQuestion name="replaces" other={replaceable} />}
        <FileField multiple name="files" label={t('papers.pages')} hint={t('papers.pagesHelp')} />
        <DateField name="issueDate" label={t('papers.issueDate')} hint={issueHint} />
        {gap && <Notice tone="warning" title={t('papers.gap')} message={words.gap(gap)} />}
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
          <SwitchField
            name="personal"
            label={t('papers.personal')}
            hint={t('papers.personalHelp')}
          />
        )}
      </Form>
    </Screen>
  );
}
