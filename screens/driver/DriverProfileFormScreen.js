import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { ChoiceField } from '../../components/ui/ChoiceField';
import { Form } from '../../components/ui/Form';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { MoneyField } from '../../components/ui/MoneyField';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { TextField } from '../../components/ui/TextField';
import { toast } from '../../context/dialogs';
import { DRIVER_LANGUAGES, driverProfileFields } from '../../domain/drivers/profile.js';
import { useDriver, usePublishDriver } from '../../hooks/driver/useDrivers';
import { useZodForm } from '../../hooks/useZodForm';

function ProfileForm({ driver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publish = usePublishDriver(driver.id);
  const form = useZodForm({
    schema: driverProfileFields,
    defaults: {
      area: driver.area ?? driver.address,
      languages: driver.area ? driver.languages : ['sw'],
      experienceYears: String(driver.experienceYears ?? ''),
      dailyRateTzs: driver.dailyRateTzs ?? '',
    },
    async onSubmit(values) {
      await publish(values);
      toast(t('drivers.published'), { tone: 'good' });
      navigation.goBack();
    },
  });
  const options = DRIVER_LANGUAGES.map((value) => ({
    value,
    label: t(`drivers.language.${value}`),
  }));
  return (
    <Screen
      title={t('drivers.editProfile')}
      footer={<SubmitButton form={form} label={t('drivers.publish')} />}
    >
      <Form form={form}>
        <TextField name="area" label={t('drivers.area')} hint={t('drivers.areaHint')} />
        <ChoiceField multiple name="languages" label={t('drivers.languages')} options={options} />
        <TextField name="experienceYears" keypad="number" label={t('drivers.experienceYears')} />
        <MoneyField
          name="dailyRateTzs"
          label={t('drivers.dailyRate')}
          hint={t('drivers.rateHint')}
        />
      </Form>
    </Screen>
  );
}

function LoadedForm({ driverId }) {
  const { t } = useTranslation();
  const query = useDriver(driverId);
  return (
    <FreshRecord query={query} title={t('drivers.editProfile')}>
      <ProfileForm driver={query.data} />
    </FreshRecord>
  );
}

export default function DriverProfileFormScreen() {
  return <ProviderGate role="driver">{({ id }) => <LoadedForm driverId={id} />}</ProviderGate>;
}
