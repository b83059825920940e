import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { landmarkForm } from '../../../domain/emergencies/emergency.js';
import { useZodForm } from '../../../hooks/useZodForm';
import { errorText } from '../../../utils/i18n';
import { LocationNotice } from '../../places/LocationNotice';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

/** Sends as soon as the phone has a position. Until then, or without one, it takes a landmark. */
export function SendRequest({ reading, send }) {
  const { t } = useTranslation();
  const isLocated = reading.isSuccess;
  const schema = landmarkForm(isLocated);
  const form = useZodForm({ schema, defaults: { landmark: '' }, onSubmit: send });

  const submit = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (isLocated) submit();
  }, [isLocated]);

  return (
    <Card>
      {!isLocated && (
        <>
          <LocationNotice
            problem={reading.error}
            title={reading.error ? errorText(reading.error) : t('emergencies.locating')}
            message={t('emergencies.needLandmark')}
          />
          <Form form={form}>
            <TextField
              name="landmark"
              label={t('emergencies.landmark')}
              hint={t('emergencies.landmarkHint')}
              submitOnEnter
            />
          </Form>
        </>
      )}
      <SubmitButton
        form={form}
        label={form.busy ? t('emergencies.sending') : t('emergencies.send')}
      />
      {reading.isError && (
        <Button
          variant="link"
          label={t('emergencies.useLocation')}
          onPress={() => reading.mutate()}
        />
      )}
    </Card>
  );
}
