import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError, toast } from '../../context/dialogs';
import { useFormat } from '../../hooks/useFormat';
import { useSentInvitations, useWithdrawInvitation } from '../../hooks/useInvitations';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { StaleNotice } from '../ui/QueryState';
import { SectionTitle } from '../ui/SectionTitle';
import { SendLinkSheet } from './SendLinkSheet';

/** My invitations to one subject that wait for an answer; nothing while there are none. */
export function SentInvitations({ kind, subjectId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useSentInvitations({ kind, subjectId });
  const withdraw = useWithdrawInvitation();
  const [chosen, setChosen] = useState(null);
  const [isSending, setSending] = useState(false);
  if (query.items.length === 0) return query.error ? <StaleNotice query={query} /> : null;

  const contactOf = ({ email, phone }) => email ?? format.phone(phone);
  const takeBack = (invitation) =>
    withdraw(invitation).then(() => toast(t('invitations.withdrawn')), showError);
  function send(invitation) {
    setChosen(invitation);
    setSending(true);
  }
  const aboutOf = ({ params, expiresAt }) =>
    [
      params.plates,
      t('invitations.openUntil', { date: format.date(expiresAt) }),
      t('invitations.tapToSend'),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <SectionTitle>{t('invitations.waiting')}</SectionTitle>
      <Card list>
        {query.items.map((invitation) => (
          <ListRow
            key={invitation.id}
            icon="hourglass-outline"
            tone="warning"
            title={contactOf(invitation)}
            subtitle={aboutOf(invitation)}
            onPress={() => send(invitation)}
            action={
              <IconButton
                icon="close"
                color="secondary"
                label={t('invitations.withdraw', { contact: contactOf(invitation) })}
                onPress={() => takeBack(invitation)}
              />
            }
          />
        ))}
      </Card>
      {chosen && (
        <SendLinkSheet invitation={chosen} visible={isSending} onClose={() => setSending(false)} />
      )}
    </>
  );
}
