import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import {
  asSent,
  mayServeJobs,
  onlyChangeIsAtStake,
  rejection,
} from '../../../domain/providers/profile.js';
import { useDecide } from '../../../hooks/admin/useApplications';
import { useZodForm } from '../../../hooks/useZodForm';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const USUAL_REASONS = ['unreadable', 'expired', 'otherName'];

export function DecisionButtons({ provider, onDecided }) {
  const { t } = useTranslation();
  const decide = useDecide(provider);
  const [asking, setAsking] = useState(false);
  const { verification, businessName, pendingChange } = asSent(provider);
  const isDecided = verification === 'approved' && !pendingChange;
  const consequence = onlyChangeIsAtStake(provider) ? t('admin.keepsJobs') : t('admin.endsJobs');
  const refuseLabel = isDecided ? t('admin.withdraw') : t('admin.reject');

  async function send(action, reason) {
    const [{ decision }] = (await decide(action, reason)).decisions;
    setAsking(false);
    toast(businessName, { title: t(`providers.standing.${decision}`) });
    onDecided();
  }

  const form = useZodForm({
    schema: rejection,
    defaults: { reason: '' },
    onSubmit: ({ reason }) => send('reject', reason),
  });

  return (
    <Row>
      {verification === 'rejected' ? null : (
        <Button grow variant="danger" label={refuseLabel} onPress={() => setAsking(true)} />
      )}
      {isDecided ? null : (
        <Button grow label={t('admin.approve')} onPress={() => send('approve')} />
      )}
      <Sheet
        visible={asking}
        onClose={() => setAsking(false)}
        form={form}
        title={refuseLabel}
        subtitle={businessName}
        footer={<SubmitButton form={form} variant="dark" label={t('common.confirm')} />}
      >
        {mayServeJobs(provider) ? <Notice tone="warning" message={consequence} /> : null}
        <Form form={form}>
          <TextField
            name="reason"
            label={t('common.reason')}
            hint={t('admin.reasonHint')}
            suggestions={USUAL_REASONS.map((reason) => t(`admin.reasons.${reason}`))}
            multiline
          />
        </Form>
      </Sheet>
    </Row>
  );
}
