import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../context/dialogs';
import { completionFieldsFor } from '../../../domain/bookings/fields.js';
import { approvedQuote } from '../../../domain/bookings/quotes.js';
import { kindsBooked } from '../../../domain/history/guessKinds.js';
import { doubtAbout } from '../../../domain/records/odometer.js';
import { dateInTanzania } from '../../../domain/time.js';
import { isRoutineKind, WORK_KINDS } from '../../../domain/workKinds.js';
import { useMoveJob } from '../../../hooks/jobs/useJobs';
import { WORKSHOP_JOB } from '../../../hooks/garage/useWorkshop';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { ChoiceField } from '../../ui/ChoiceField';
import { MoneyField } from '../../ui/MoneyField';
import { NumberField } from '../../ui/NumberField';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { JobFormScreen } from './JobFormScreen';
import { QuoteStanding } from './JobQuotes';
import { useJobWords } from './jobWords';

export function CompletionForm({ job, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const move = useMoveJob(WORKSHOP_JOB);
  const { service } = useJobWords(job);
  const agreed = approvedQuote(job.quotes);
  const km = format.km(job.lastOdometerKm);

  /** The reading goes into a record that the garage cannot correct, so a slipped digit is questioned. */
  function acceptReading(odometerKm) {
    const atBooking = {
      id: job.id,
      date: dateInTanzania(job.createdAt),
      odometerKm: job.lastOdometerKm,
    };
    const found = km && doubtAbout([atBooking], { date: today, odometerKm });
    if (!found) return true;
    return confirm({
      title: t('history.odometer.isRight', { km: format.km(odometerKm) }),
      message: t('workshop.finish.doubt', { km }),
      confirmLabel: t('history.odometer.keep'),
      cancelLabel: t('history.odometer.change'),
    });
  }

  const form = useZodForm({
    schema: completionFieldsFor(job.quotes),
    defaults: {
      costTzs: agreed?.totalTzs ?? '',
      odometerKm: '',
      description: agreed?.items.map((item) => item.description).join(', ') ?? service,
      kinds: kindsBooked(job.serviceName),
    },
    async onSubmit(values) {
      if (!(await acceptReading(values.odometerKm))) return false;
      await move(job.id, { status: 'completed', ...values });
      toast(t('workshop.finish.done'), { tone: 'good' });
      return onDone();
    },
  });
  const kinds = useWatch({ control: form.control, name: 'kinds' });

  return (
    <JobFormScreen
      job={job}
      form={form}
      title={t('workshop.finish.title')}
      footer={<SubmitButton form={form} label={t('workshop.finish.submit')} />}
    >
      <Text variant="caption">{t('workshop.finish.help')}</Text>
      <QuoteStanding quotes={job.quotes} />
      <MoneyField name="costTzs" label={t('workshop.finish.cost')} />
      <NumberField
        name="odometerKm"
        label={t('workshop.finish.odometer')}
        suffix="km"
        hint={km && t('workshop.finish.whenBooked', { km })}
      />
      <TextField multiline name="description" label={t('workshop.finish.description')} />
      <ChoiceField
        multiple
        scroll
        name="kinds"
        label={t('history.field.kinds')}
        hint={kinds.map((kind) => t(`work.${kind}`)).join(', ')}
        options={WORK_KINDS.map((value) => ({ value, label: t(`work.${value}`) }))}
      />
      <Text variant="caption">
        {kinds.some(isRoutineKind) ? t('history.effect.forOwner') : t('history.effect.notForOwner')}
      </Text>
    </JobFormScreen>
  );
}
