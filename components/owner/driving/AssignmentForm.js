import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readDate } from '../../../domain/dates.js';
import { licenceHolder, peopleAmong } from '../../../domain/drivers/assignments.js';
import { useAssignmentForm } from '../../../hooks/owner/useAssignmentForm';
import { usePaperReading } from '../../../hooks/owner/usePaperReadings';
import { useVehicleAccess } from '../../../hooks/owner/useSharing';
import { useFormat } from '../../../hooks/useFormat';
import { useVehicleRecords } from '../../../hooks/useVehicleRecords';
import { ChipGroup } from '../../ui/ChipGroup';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { FieldFrame } from '../../ui/FieldFrame';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { PhoneField } from '../../ui/PhoneField';
import { Plate } from '../../ui/Plate';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

/** Fills the form with one of the same owner's drivers, so that they stay one person. */
function KnownDrivers({ form, ownerId, keepsLicence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenId, setChosenId] = useState(null);
  const fleet = useVehicleRecords().filter(({ vehicle }) => vehicle.ownerId === ownerId);
  const people = peopleAmong(fleet.flatMap(({ assignments }) => assignments)).map(licenceHolder);
  if (people.length === 0) return null;

  function choose(id) {
    const person = people.find((one) => one.id === id);
    if (!person) return;
    const licence = {
      licenceExpiryDate: person.licenceExpiryDate,
      licence: person.fileUrl ? person : null,
    };
    const values = {
      name: person.name,
      phone: format.phone(person.phone),
      driverUserId: person.driverUserId,
      ...(!keepsLicence && licence),
    };
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
    setChosenId(id);
  }

  const label = t('driving.known');
  const options = people.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldFrame label={label}>
      <ChipGroup scroll label={label} options={options} value={chosenId} onChange={choose} />
    </FieldFrame>
  );
}

function AccountField({ form, vehicleId }) {
  const { t } = useTranslation();
  const shares = useVehicleAccess(vehicleId).data?.items.filter(({ until }) => !until) ?? [];
  if (shares.length === 0) return null;
  const options = shares.map(({ userId, displayName }) => ({ value: userId, label: displayName }));

  function suggest(userId) {
    const share = shares.find((one) => one.userId === userId);
    if (!share) return;
    if (!form.getValues('name')) form.setValue('name', share.displayName);
    if (!form.getValues('phone') && share.contact?.startsWith('+'))
      form.setValue('phone', share.contact);
  }

  return (
    <ChoiceField
      name="driverUserId"
      label={t('driving.account')}
      hint={t('driving.accountHint')}
      options={[...options, { value: '', label: t('driving.noAccount') }]}
      onChange={suggest}
    />
  );
}

/** The date that a newly picked licence shows, offered until the form has it. */
function LicenceReading({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [file, typed] = useWatch({ control: form.control, name: ['licence', 'licenceExpiryDate'] });
  const { reading } = usePaperReading(file?.uri ? { file } : undefined);
  const date = reading?.preset === 'driving_licence' && reading.expiryDate;
  if (!date || (typed && readDate(typed).value === date)) return null;
  const fill = () => form.setValue('licenceExpiryDate', date, { shouldDirty: true });
  return (
    <Notice
      message={t('reading.saysExpiry', { date: format.date(date) })}
      action={{ label: t('driving.useDate'), onPress: fill }}
    />
  );
}

export function AssignmentForm({ record, assignment, document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [before] = useState(assignment);
  const { id: vehicleId, ownerId, plate } = record.vehicle;
  const form = useAssignmentForm({ record, before, document, onSaved: () => navigation.goBack() });
  return (
    <Screen
      title={t(before ? 'driving.editDriver' : 'driving.newDriver')}
      right={<Plate plate={plate} />}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        {!before && <KnownDrivers form={form} ownerId={ownerId} keepsLicence={Boolean(document)} />}
        <TextField name="name" label={t('driving.name')} autoCapitalize="words" />
        <PhoneField name="phone" label={t('driving.phone')} autoComplete="off" />
        <AccountField form={form} vehicleId={vehicleId} />
        <FileField name="licence" label={t('driving.licencePhoto')} />
        <LicenceReading form={form} />
        <DateField name="licenceExpiryDate" label={t('driving.licenceExpiry')} />
        <DateField name="since" label={t('driving.since')} />
        {before && <DateField name="until" label={t('driving.until')} />}
      </Form>
    </Screen>
  );
}
