import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import {
  approvedQuote,
  billLimit,
  completionObstacle,
  MAX_QUOTES,
  mayQuote,
} from '../../../domain/bookings/quotes.js';
import { useBookingActions } from '../../../hooks/bookings/useBookingActions';
import { useFormat } from '../../../hooks/useFormat';
import { errorText } from '../../../utils/i18n';
import { QuoteCard } from '../../bookings/QuoteCard';
import { isProvider } from '../../jobs/parties';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

/** What the quotes mean for finishing the booking. */
export function QuoteStanding({ quotes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const obstacle = completionObstacle(quotes);
  if (obstacle) return <Notice tone="warning" message={errorText(obstacle)} />;
  if (quotes.length === 0) return null;
  const total = format.money(billLimit(quotes));
  return <Notice tone="good" message={t('bookings.garage.quote.limit', { total })} />;
}

/** A job card's customer may answer at the counter or by phone. */
function AnswerInPerson({ booking, quote }) {
  const { t } = useTranslation();
  const { noteAnswer } = useBookingActions(booking.id);
  if (!isJobCard(booking) || !isProvider(booking) || quote.status !== 'pending') return null;
  return (
    <Row wrap>
      <Button
        grow
        variant="quiet"
        label={t('board.quote.declined')}
        onPress={() => noteAnswer(quote.id, 'declined')}
      />
      <Button
        grow
        label={t('board.quote.agreed')}
        onPress={() => noteAnswer(quote.id, 'approved')}
      />
    </Row>
  );
}

/** The newest quote and the one that binds the bill; the others on request. */
export function BookingQuotes({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const { quotes } = booking;
  const canSend = isProvider(booking) && mayQuote(booking.status) && quotes.length < MAX_QUOTES;
  if (quotes.length === 0 && !canSend) return null;

  const inForce = [quotes.at(-1), approvedQuote(quotes)];
  const shown = quotes.filter((quote) => showsAll || inForce.includes(quote)).reverse();
  return (
    <>
      <SectionTitle>{t('bookings.garage.quote.title')}</SectionTitle>
      {quotes.length === 0 && <Text color="secondary">{t('bookings.garage.quote.help')}</Text>}
      {booking.endedAt ? null : <QuoteStanding quotes={quotes} />}
      {shown.map((quote) => (
        <QuoteCard key={quote.id} quote={quote}>
          <AnswerInPerson booking={booking} quote={quote} />
        </QuoteCard>
      ))}
      {shown.length < quotes.length && (
        <Button
          variant="link"
          label={t('bookings.garage.quote.earlier')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {canSend && (
        <Button
          variant="dark"
          icon="receipt-outline"
          label={
            quotes.length > 0 ? t('bookings.garage.quote.revise') : t('bookings.garage.quote.write')
          }
          onPress={() => navigation.navigate('QuoteForm', { id: booking.id })}
        />
      )}
    </>
  );
}
