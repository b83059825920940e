import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../../../context/dialogs';
import { jobCardFields, MAX_ARRIVAL_PHOTOS } from '../../../domain/bookings/jobCards.js';
import { instant } from '../../../domain/fields.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { useKnownPlate, useSaveJobCard } from '../../../hooks/garage/useBookings';
import { useGarage } from '../../../hooks/owner/useGarages';
import { useSlotForm } from '../../../hooks/owner/useSlotForm';
import { useUploadOnce } from '../../../hooks/useUploadOnce';
import { SlotField } from '../../owner/bookings/SlotField';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { NumberField } from '../../ui/NumberField';
import { PhoneField } from '../../ui/PhoneField';
import { PlateField } from '../../ui/PlateField';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { SubmitButton } from '../../ui/SubmitButton';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { photoFilesOf } from './ArrivalPhotos';
import { WorkList } from './PastWork';

const CUSTOMER_FIELDS = ['customerName', 'customerPhone'];
const PAST_WORK_SHOWN = 3;

const schema = z.preprocess(
  ({ isLater, slotStart, ...values }) => (isLater ? { ...values, slotStart } : values),
  jobCardFields.extend({ photos: z.array(z.any()), slotStart: instant.optional() }),
);

/** Fills in a returning plate's customer, and takes them out again if the plate changes. Typed text stays. */
function useKnownCustomer(form, known) {
  const filled = useRef({});
  useEffect(() => {
    const isTyped = (name) => form.getValues(name) !== (filled.current[name] ?? '');
    if (CUSTOMER_FIELDS.some(isTyped)) return;
    for (const name of CUSTOMER_FIELDS) {
      filled.current[name] = known?.[name] ?? '';
      form.setValue(name, filled.current[name]);
    }
  }, [form, known]);
}

function KnownPlate({ known }) {
  const { t } = useTranslation();
  const { openJobId, pastWork } = known;
  return (
    <>
      {openJobId ? <Notice tone="warning" message={t('board.form.alreadyHere')} /> : null}
      {pastWork.length > 0 && (
        <>
          <SectionTitle>{t('bookings.garage.pastWork')}</SectionTitle>
          <WorkList items={pastWork.slice(0, PAST_WORK_SHOWN)} />
        </>
      )}
    </>
  );
}

/** A new job card, or with `job` the correction of one. */
export function JobCardForm({ garageId, job, plate = '', onDone }) {
  const { t } = useTranslation();
  const garage = useGarage(garageId, { keepOffline: true });
  const save = useSaveJobCard(job?.id);
  const upload = useUploadOnce();
  const form = useSlotForm({
    schema,
    defaults: {
      plate: job?.plate ?? plate,
      description: job?.description ?? '',
      customerName: job?.customerName ?? '',
      customerPhone: job?.customerPhone ?? '',
      odometerKm: job?.lastOdometerKm ?? '',
      photos: job ? photoFilesOf(job) : [],
      isLater: false,
      slotStart: null,
    },
    async onSubmit({ photos, ...values }) {
      const photoUrls = [];
      for (const photo of photos) photoUrls.push(await upload(photo));
      await save({ ...values, photoUrls });
      toast(job ? t('board.saved') : t('board.form.added'), { tone: 'good' });
      onDone();
    },
  });
  const [typedPlate, description, isLater] = useWatch({
    control: form.control,
    name: ['plate', 'description', 'isLater'],
  });
  const known = useKnownPlate(garageId, job ? '' : typedPlate);
  useKnownCustomer(form, known);

  const names = garage.data?.services.map(({ name }) => name) ?? [];
  const isTyped = (name) =>
    serviceLabel(name, t).toLowerCase() === description.trim().toLowerCase();
  return (
    <Screen
      backIcon="close"
      title={job ? t('board.form.correct') : t('board.newJob')}
      footer={<SubmitButton form={form} label={job ? undefined : t('board.form.add')} />}
    >
      <Form form={form}>
        <PlateField name="plate" label={t('vehicles.plate')} autoFocus={!job && !plate} />
        <TextField
          submitOnEnter
          name="description"
          label={t('board.form.work')}
          suggestions={names.map((name) => serviceLabel(name, t))}
        />
        <SectionTitle>{t('common.optional')}</SectionTitle>
        <TextField name="customerName" label={t('board.form.name')} autoComplete="off" />
        <PhoneField name="customerPhone" label={t('board.form.phone')} autoComplete="off" />
        {known ? <KnownPlate known={known} /> : null}
        {job ? null : (
          <SwitchField
            name="isLater"
            label={t('board.form.later')}
            hint={t('board.form.laterHint')}
          />
        )}
        {isLater && (
          <QueryState query={garage}>
            {(data) => <SlotField garage={data} serviceName={names.find(isTyped)} />}
          </QueryState>
        )}
        <NumberField name="odometerKm" label={t('board.arrivalReading')} suffix="km" />
        <FileField
          multiple
          pdf={false}
          max={MAX_ARRIVAL_PHOTOS}
          name="photos"
          label={t('board.photos')}
        />
      </Form>
    </Screen>
  );
}
