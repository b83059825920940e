import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readDate } from '../../../domain/dates.js';
import { seriesIdOf } from '../../../domain/records/cover.js';
import { renewalCandidate } from '../../../domain/records/paperEdits.js';
import { paperSeries } from '../../../domain/records/papers.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useSavePaper } from '../../../hooks/owner/useSavePaper';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Card } from '../../ui/Card';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Plate } from '../../ui/Plate';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { PaperDateFields } from './PaperDateFields';
import { paperDefaults, paperSchema } from './paperForm';
import { PaperKindFields } from './PaperKindFields';

/** Points out, before saving, the days between the last paper and its renewal. */
function GapWarning({ form, series }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  const today = useToday();
  const issueDate = readDate(useWatch({ control: form.control, name: 'issueDate' })).value;
  const renewal = {
    ...series.latest,
    id: 'renewal',
    seriesId: seriesIdOf(series.latest),
    issueDate,
    expiryDate: issueDate ?? null,
  };
  const [gap] = paperSeries([series.latest, renewal], { today })[0].gaps;
  return gap ? <Notice tone="warning" title={t('papers.gap')} message={words.gap(gap)} /> : null;
}

/** `edited` and `renewed` come from `usePaper`; with neither, a paper of `kind` is added. */
export function DocumentForm({ standing, edited, renewed, kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePaperWords();
  const today = useToday();
  const savePaper = useSavePaper(standing);
  const [defaults] = useState(() => paperDefaults({ edited, renewed, kind, today }));
  // The list as it was, or a new paper would offer to renew itself while it is being saved.
  const [others] = useState(edited || renewed ? [] : standing.series);
  const seriesFor = (paper) =>
    renewed?.series ?? (paper.renews ? renewalCandidate(others, paper) : null);

  const form = useZodForm({
    schema: paperSchema,
    defaults,
    async onSubmit(values) {
      const { files, renews, ...fields } = values;
      const line = seriesFor(values);
      const seriesId = line ? seriesIdOf(line.latest) : undefined;
      const before = edited?.document;
      await savePaper({
        fields: { ...fields, seriesId },
        files,
        before,
        filesBefore: defaults.files,
      });
      navigation.goBack();
    },
  });
  const name = ['type', 'preset', 'title', 'renews'];
  const [type, preset, title, renews] = useWatch({ control: form.control, name });
  const candidate = renewalCandidate(others, { type, preset, title });
  const series = seriesFor({ type, preset, title, renews });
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
        <FileField multiple name="files" label={t('papers.pages')} hint={t('papers.pagesHelp')} />
        <PaperKindFields form={form} fixedType={Boolean(renewed)} />
        {candidate && (
          <Card>
            <SwitchField
              name="renews"
              label={t('papers.renews', { name: words.shortName(candidate.latest) })}
              hint={t('papers.renewsHelp', { validity: words.validity(candidate.latest) })}
            />
          </Card>
        )}
        <PaperDateFields form={form} />
        {series && <GapWarning form={form} series={series} />}
        <TextField
          name="number"
          label={t('papers.number')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField name="issuer" label={t('papers.issuer')} autoCapitalize="words" />
        <TextField multiline name="note" label={t('papers.note')} />
        {preset !== 'driving_licence' && (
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
