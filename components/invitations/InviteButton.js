import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CONTACT_KINDS } from '../../domain/account.js';
import { email, phone } from '../../domain/fields.js';
import { INVITATION_LIFE_DAYS, saleChoices, subjectIds } from '../../domain/invitations.js';
import { useInvite } from '../../hooks/useInvitations';
import { useZodForm } from '../../hooks/useZodForm';
import { Button } from '../ui/Button';
import { Form } from '../ui/Form';
import { PhoneField } from '../ui/PhoneField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { MoreVehiclesField } from './MoreVehiclesField';
import { SendLinkSheet } from './SendLinkSheet';

const CONTACTS = { phone: { phone }, email: { email } };
const BLANK = { phone: '', email: '', subjectIds: [], costs: false, receipts: false };

/** A button that opens the invitation form, and then offers to send its link. `children` are further fields. */
export function InviteButton({ kind, subjectId, label, help, suggestedPhone, children }) {
  const { t } = useTranslation();
  const invite = useInvite();
  const [visible, setVisible] = useState(false);
  const [by, setBy] = useState('phone');
  const [made, setMade] = useState(null);
  const [isSending, setSending] = useState(false);
  const form = useZodForm({
    schema: z.object({ ...CONTACTS[by], subjectIds, ...(kind === 'sale' && saleChoices) }),
    defaults: BLANK,
    async onSubmit(values) {
      setMade(await invite({ kind, subjectId, ...values }));
      setVisible(false);
      setSending(true);
    },
  });

  function open() {
    form.reset({ ...BLANK, phone: suggestedPhone ?? '' });
    setVisible(true);
  }

  function switchTo(contactKind) {
    form.clearErrors();
    setBy(contactKind);
  }

  const field = {
    name: by,
    label: t(`account.contact.${by}`),
    hint: t('invitations.howTheyFindIt', { days: INVITATION_LIFE_DAYS }),
    submitOnEnter: true,
    // Autofill would offer the inviter's own contact.
    autoComplete: 'off',
  };
  return (
    <>
      <Button icon="person-add-outline" label={label} onPress={open} />
      <Sheet
        visible={visible}
        onClose={() => setVisible(false)}
        form={form}
        title={label}
        subtitle={help}
        footer={<SubmitButton form={form} label={t('invitations.send')} />}
      >
        <SegmentedControl
          options={CONTACT_KINDS.map((value) => ({ value, label: t(`invitations.by.${value}`) }))}
          value={by}
          onChange={switchTo}
        />
        <Form form={form}>
          {by === 'phone' ? <PhoneField {...field} /> : <TextField keypad="email" {...field} />}
          {kind === 'vehicle' && <MoreVehiclesField name="subjectIds" vehicleId={subjectId} />}
          {children}
        </Form>
      </Sheet>
      {made && (
        <SendLinkSheet invitation={made} visible={isSending} onClose={() => setSending(false)} />
      )}
    </>
  );
}
