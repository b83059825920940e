import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { acceptEdits, answerEdit, renewedBy } from '../../../domain/drivers/reports.js';
import { choice, date, optional } from '../../../domain/fields.js';
import { renewalOf } from '../../../domain/records/paperEdits.js';
import { DOCUMENT_TYPES, shouldExpire } from '../../../domain/records/paperPresets.js';
import { invalid } from '../../../domain/refusal.js';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Form } from '../../ui/Form';
import { SubmitButton } from '../../ui/SubmitButton';

const schema = z.object({
  type: choice(DOCUMENT_TYPES),
  issueDate: optional(date),
  expiryDate: optional(date),
});

export function AcceptPaperForm({ record, offer }) {
  const { t } = useTranslation();
  const today = useToday();
  const { save } = useRecordEdits();
  const { document, assignment } = renewedBy(record, offer);
  const type = assignment ? 'licence' : (document?.type ?? null);
  const issueDate = document?.expiryDate ? renewalOf(document, today).issueDate : null;
  const form = useZodForm({
    schema,
    guard: false,
    defaults: { type, issueDate, expiryDate: offer.expiryDate },
    async onSubmit(values) {
      if (!values.expiryDate && shouldExpire(document ?? values)) {
        throw invalid({ expiryDate: 'required' });
      }
      await save(acceptEdits(record, offer, values, today));
    },
  });
  const types = DOCUMENT_TYPES.map((value) => ({ value, label: t(`documentType.${value}`) }));
  return (
    <>
      <Form form={form}>
        {!type && <ChoiceField name="type" label={t('driving.whichPaper')} options={types} />}
        {!assignment && <DateField name="issueDate" label={t('driving.starts')} />}
        <DateField name="expiryDate" label={t('driving.expires')} hint={t('driving.checkDate')} />
      </Form>
      <SubmitButton form={form} label={t('driving.accept')} />
      <Button
        variant="danger"
        label={t('driving.decline')}
        onPress={() => save([answerEdit(offer, 'declined')])}
      />
    </>
  );
}
