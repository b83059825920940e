import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { detailsForm, isLocatedByPhone } from '../../../domain/emergencies/emergency.js';
import { useCorrectRequest, useVehicleChoices } from '../../../hooks/owner/useAskForHelp';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { PhoneField } from '../../ui/PhoneField';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { LandmarkField } from './LandmarkField';

const detailsOf = ({ vehicleId, landmark, placeName, lat, lng, owner }) => ({
  vehicleId,
  landmark: landmark ?? '',
  place: placeName ? { name: placeName, lat, lng } : null,
  callbackPhone: owner.phone ?? '',
});

/** Corrects an open request, and asks for a number where the account has none. */
export function RequestDetails({ request }) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  const vehicles = useVehicleChoices();
  const correct = useCorrectRequest(request.id);
  const isLocated = isLocatedByPhone(request);
  const close = () => setVisible(false);
  const form = useZodForm({
    schema: detailsForm(isLocated),
    defaults: detailsOf(request),
    onSubmit: (details) => correct(details).then(close),
  });

  function open() {
    form.reset(detailsOf(request));
    setVisible(true);
  }

  return (
    <>
      {request.owner.phone ? null : (
        <Notice
          tone="warning"
          message={t('emergencies.needPhone')}
          action={{ label: t('emergencies.addPhone'), onPress: open }}
        />
      )}
      <Button variant="quiet" label={t('emergencies.correct')} onPress={open} />
      <Sheet
        visible={visible}
        onClose={close}
        form={form}
        title={t('emergencies.details')}
        footer={<SubmitButton form={form} />}
      >
        <Form form={form}>
          <PhoneField name="callbackPhone" label={t('emergencies.callbackPhone')} />
          {vehicles.length > 0 && (
            <ChoiceField
              scroll
              clearable
              name="vehicleId"
              label={t('emergencies.vehicle')}
              options={vehicles}
            />
          )}
          <LandmarkField asksForPlace={!isLocated} />
        </Form>
      </Sheet>
    </>
  );
}
