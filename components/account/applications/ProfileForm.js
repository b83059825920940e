import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { confirm } from '../../../context/dialogs';
import {
  asSent,
  hasPremises,
  LICENCE_CLASSES,
  licenceProblems,
  needsApprovalAgain,
  profileFields,
} from '../../../domain/providers/profile.js';
import { useUser } from '../../../hooks/account/useProfile';
import { useSaveProfile } from '../../../hooks/providers/useMyProvider';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { PositionField } from '../../places/PositionField';
import { ChangeNotice } from '../../providers/Standing';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { PhoneField } from '../../ui/PhoneField';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { garageSetupDefaults, GarageSetupFields, garageSetupShape } from './GarageSetupFields';

const CLASS_OPTIONS = LICENCE_CLASSES.map((value) => ({ value, label: value }));
const present = (message) => z.any().refine(Boolean, message);

const schemaFor = (role, today, moreFields) =>
  profileFields
    .omit({ lat: true, lng: true, licencePhotoUrl: true })
    .extend({ position: present('position_required'), licence: present('licence_required') })
    .extend(moreFields)
    .superRefine((values, context) => {
      for (const [name, message] of Object.entries(licenceProblems({ ...values, role }, today))) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    });

const defaultsOf = (provider, ownPhone) => ({
  businessName: provider?.businessName ?? '',
  address: provider?.address ?? '',
  phone: provider?.phone ?? ownPhone ?? '',
  position: provider ? { lat: provider.lat, lng: provider.lng } : null,
  licence: provider ? { fileUrl: provider.licencePhotoUrl } : null,
  licenceClasses: provider?.licenceClasses ?? [],
  licenceExpiryDate: provider?.licenceExpiryDate ?? '',
});

/** Applies for a role, applies again, or edits `provider`. */
export function ProfileForm({ role, provider, onSaved }) {
  const { t } = useTranslation();
  const today = useToday();
  const { phone: ownPhone } = useUser();
  const save = useSaveProfile(role, provider);
  const isEdit = Boolean(provider) && provider.verification !== 'rejected';
  const kind = hasPremises(role) ? 'business' : 'person';
  const [isNewGarage] = useState(role === 'garage' && !provider);

  function agreesToWait(values) {
    const changes = { ...values, licencePhotoUrl: values.licence.fileUrl };
    const isApproved = provider?.verification === 'approved' && !provider.pendingChange;
    if (!isApproved || !needsApprovalAgain(provider, changes)) return true;
    return confirm({
      title: t('providers.form.againTitle'),
      message: t('providers.changeHelp'),
      confirmLabel: t('providers.form.send'),
    });
  }

  const form = useZodForm({
    schema: schemaFor(role, today, isNewGarage ? garageSetupShape : {}),
    defaults: {
      ...defaultsOf(provider && asSent(provider), ownPhone),
      ...(isNewGarage && garageSetupDefaults()),
    },
    async onSubmit(values) {
      if (!(await agreesToWait(values))) return false;
      return onSaved(await save(values));
    },
  });

  function suggestAddress(place) {
    if (!form.getValues('address')) form.setValue('address', place, { shouldValidate: true });
  }

  return (
    <Screen
      title={t(`providers.role.${role}`)}
      subtitle={isEdit ? t('providers.editProfile') : t('providers.form.subtitle')}
      footer={
        <SubmitButton form={form} label={isEdit ? t('common.save') : t('providers.form.send')} />
      }
    >
      {provider?.verification === 'approved' ? <ChangeNotice provider={provider} /> : null}
      {provider?.verification === 'rejected' ? (
        <Notice tone="warning" title={t('providers.form.mend')} message={provider.rejectReason} />
      ) : null}
      <Form form={form}>
        <TextField
          name="businessName"
          label={t(`providers.form.name.${kind}`)}
          autoCapitalize="words"
        />
        <PhoneField
          name="phone"
          label={t('providers.form.phone')}
          hint={t(`providers.form.phoneHint.${kind}`)}
        />
        <PositionField
          name="position"
          label={t('providers.form.position')}
          hint={t(`providers.form.positionHint.${kind}`)}
          onPlaceNamed={suggestAddress}
        />
        <TextField
          name="address"
          label={t('providers.form.address')}
          hint={t(`providers.form.addressHint.${kind}`)}
          autoCapitalize="words"
        />
        <FileField
          name="licence"
          pdf={false}
          label={role === 'driver' ? t('providers.drivingLicence') : t('providers.businessLicence')}
          hint={t('providers.form.licenceHint')}
        />
        {role === 'driver' ? (
          <>
            <ChoiceField
              multiple
              name="licenceClasses"
              label={t('providers.classes')}
              options={CLASS_OPTIONS}
            />
            <DateField name="licenceExpiryDate" label={t('providers.licenceExpiry')} min={today} />
          </>
        ) : null}
        {isNewGarage ? <GarageSetupFields form={form} /> : null}
      </Form>
    </Screen>
  );
}
