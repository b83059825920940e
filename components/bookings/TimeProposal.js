import { useTranslation } from 'react-i18next';
import { useBookingActions } from '../../hooks/bookings/useBookingActions';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

/** A proposed time as `side`, owner or provider, sees it: to answer, or their own to withdraw. */
export function TimeProposal({ booking, side }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { answerProposal } = useBookingActions(booking.id);
  if (!booking.proposal || !booking.parties.includes(side)) return null;

  const { slotStart, by } = booking.proposal;
  const when = format.dateTime(slotStart);
  const answer = (status) => () => answerProposal(slotStart, status);
  const booked = format.dateTime(booking.slotStart);
  const message = booking.clash
    ? t('bookings.proposal.inDoubt', { when: booked })
    : t('bookings.proposal.stands', { when: booked });
  if (by === side) {
    const withdraw = { label: t('bookings.proposal.withdraw'), onPress: answer('withdrawn') };
    return (
      <Notice title={t('bookings.proposal.mine', { when })} message={message} action={withdraw} />
    );
  }
  return (
    <Notice tone="warning" title={t(`bookings.proposal.by.${by}`, { when })} message={message}>
      <Row wrap>
        <Button
          grow
          variant="quiet"
          label={t('bookings.proposal.decline')}
          onPress={answer('declined')}
        />
        <Button grow label={t('bookings.proposal.agree')} onPress={answer('agreed')} />
      </Row>
    </Notice>
  );
}
