const TYPE_FOR_OWNER = {
  accepted: 'bookingAccepted',
  declined: 'bookingDeclined',
  in_progress: 'bookingStarted',
  awaiting_parts: 'bookingAwaitingParts',
  completed: 'bookingCompleted',
  cancelled: 'bookingCancelled',
};

/** Who hears of a change of status, and in which words. */
export function noticesOfMove(
  { status, slotStart, reason, costTzs, cancelAskedAt },
  { before, by },
) {
  if (!before && by === 'provider') return [];
  if (!before)
    return [
      {
        to: ['provider'],
        type: 'bookingRequested',
        expiresAt: slotStart,
        restsOn: ['status', 'slotStart'],
      },
    ];
  if (by.startsWith('owner')) return [{ to: ['provider', 'mechanic'], type: 'bookingWithdrawn' }];
  if (by === 'provider_gone') return [{ to: ['owner'], type: 'bookingGarageGone' }];
  if (by === 'system' && status === 'cancelled') {
    return [
      { to: ['owner', 'provider', 'mechanic'], type: 'bookingNeverStarted', switch: 'updates' },
    ];
  }
  if (by === 'system') {
    return [
      { to: ['owner'], type: 'bookingLapsed' },
      { to: ['provider'], type: 'bookingMissed', switch: 'updates' },
    ];
  }
  const isResumed = before.status === 'awaiting_parts' && status === 'in_progress';
  const isGranted = cancelAskedAt && (status === 'cancelled' || status === 'declined');
  const type =
    (isResumed && 'bookingResumed') ||
    (isGranted && 'bookingCancelAgreed') ||
    TYPE_FOR_OWNER[status];
  return [
    { to: ['owner'], type, params: { reason, costTzs } },
    ...(status === 'cancelled' ? [{ to: ['mechanic'], type: 'bookingCalledOff' }] : []),
  ];
}
