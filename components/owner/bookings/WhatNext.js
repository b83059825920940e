import { useTranslation } from 'react-i18next';
import { billLimit, completionObstacle } from '../../../domain/bookings/quotes.js';
import { hasWaitedTooLong, isOverdue } from '../../../domain/bookings/statuses.js';
import { useBookingActions } from '../../../hooks/bookings/useBookingActions';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { TimeProposal } from '../../bookings/TimeProposal';
import { CallButton } from '../../ui/CallButton';
import { Notice } from '../../ui/Notice';

/** The texts of what is amiss, when a call to the garage would help. */
function troubleOf(booking, now) {
  if (booking.proposal) return null;
  if (isOverdue(booking, now)) return 'bookings.overdue';
  if (booking.clash) return 'bookings.inDoubt';
  return hasWaitedTooLong(booking, now) ? 'bookings.noAnswer' : null;
}

/** Where an open booking stands, and what its owner may do about it. */
export function WhatNext({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { closeCancelWish } = useBookingActions(booking.id);
  const trouble = troubleOf(booking, useNow());
  const limit = billLimit(booking.quotes);
  const obstacle = completionObstacle(booking.quotes);
  const message =
    obstacle === 'no_approved_quote'
      ? t('bookings.quote.noneApproved')
      : t(`bookings.next.${booking.status}`, { when: format.dateTime(booking.slotStart) });
  const isSettled = !trouble && !booking.proposal && obstacle !== 'quote_unanswered';
  const withdraw = {
    label: t('bookings.stillWanted'),
    onPress: () => closeCancelWish('withdrawn'),
  };

  return (
    <>
      <TimeProposal booking={booking} side="owner" />
      {trouble && (
        <Notice tone="warning" title={t(trouble)} message={t(`${trouble}Help`)}>
          <CallButton
            variant="dark"
            label={t('bookings.callGarage')}
            phone={booking.provider.phone}
          />
        </Notice>
      )}
      {isSettled && <Notice message={message} />}
      {limit !== null && (
        <Notice
          tone="good"
          icon="shield-checkmark"
          message={t('bookings.quote.limit', { total: format.money(limit) })}
        />
      )}
      {booking.cancelAskedAt ? (
        <Notice tone="warning" message={t('bookings.cancelAsked')} action={withdraw} />
      ) : null}
      {booking.cancelRefusal ? (
        <Notice
          tone="warning"
          title={t('bookings.cancelRefused')}
          message={booking.cancelRefusal}
        />
      ) : null}
    </>
  );
}
