import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DEFAULT_SCHEDULE, scheduleFields } from '../../../domain/garages/hours.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { BaysField, editedWeek, WeekFields, weekToEdit } from '../../garages/WeekFields';
import { ChoiceField } from '../../ui/ChoiceField';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

export const garageSetupShape = {
  hours: z.preprocess(editedWeek, scheduleFields.shape.hours),
  bays: scheduleFields.shape.bays,
  services: z
    .array(z.string())
    .min(1, 'service_required')
    .transform((names) => names.map((name) => ({ name }))),
};

export const garageSetupDefaults = () => ({
  hours: weekToEdit(DEFAULT_SCHEDULE.hours),
  bays: DEFAULT_SCHEDULE.bays,
  services: [],
});

/** What a new garage will be listed with. */
export function GarageSetupFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        multiple
        name="services"
        label={t('garages.services')}
        hint={t('garages.servicesLater')}
        options={WORK_KINDS.map((value) => ({ value, label: serviceLabel(value, t) }))}
      />
      <BaysField />
      <SectionTitle>{t('garages.hours')}</SectionTitle>
      <Text variant="caption">{t('garages.clockHint')}</Text>
      <WeekFields form={form} />
    </>
  );
}
