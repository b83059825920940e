import { useTranslation } from 'react-i18next';
import { billLimit, completionObstacle } from '../../../domain/bookings/quotes.js';
import { hasWaitedTooLong } from '../../../domain/bookings/statuses.js';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { CallButton } from '../../ui/CallButton';
import { Notice } from '../../ui/Notice';

/** Where an open booking stands, and what its owner may do about it. */
export function WhatNext({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOverdue = hasWaitedTooLong(booking, useNow());
  const limit = billLimit(booking.quotes);
  const obstacle = completionObstacle(booking.quotes);
  const message =
    obstacle === 'no_approved_quote'
      ? t('bookings.quote.noneApproved')
      : t(`bookings.next.${booking.status}`, { when: format.dateTime(booking.slotStart) });

  return (
    <>
      {isOverdue && (
        <Notice tone="warning" title={t('bookings.noAnswer')} message={t('bookings.noAnswerHelp')}>
          <CallButton
            variant="dark"
            label={t('bookings.callGarage')}
            phone={booking.provider.phone}
          />
        </Notice>
      )}
      {!isOverdue && obstacle !== 'quote_unanswered' && <Notice message={message} />}
      {limit !== null && (
        <Notice
          tone="good"
          icon="shield-checkmark"
          message={t('bookings.quote.limit', { total: format.money(limit) })}
        />
      )}
      {booking.cancelAskedAt ? <Notice tone="warning" message={t('bookings.cancelAsked')} /> : null}
    </>
  );
}
