import { useTranslation } from 'react-i18next';
import { BookingSteps } from '../../components/bookings/BookingSteps';
import { QuoteCard } from '../../components/bookings/QuoteCard';
import { providerName } from '../../components/jobs/parties';
import { BookingActions } from '../../components/owner/bookings/BookingActions';
import { BookingFacts } from '../../components/owner/bookings/BookingFacts';
import { FinishedWork } from '../../components/owner/bookings/FinishedWork';
import { QuoteQuestion } from '../../components/owner/bookings/QuoteQuestion';
import { WhatNext } from '../../components/owner/bookings/WhatNext';
import { AskForReview } from '../../components/providers/AskForReview';
import { CallButton } from '../../components/ui/CallButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { BOOKING } from '../../constants/jobKinds';
import { serviceLabel } from '../../domain/garages/services.js';
import { useJob } from '../../hooks/jobs/useJobs';
import { useFormat } from '../../hooks/useFormat';

function Booking({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCompleted = booking.status === 'completed';
  const subject = { subjectType: 'booking', subjectId: booking.id };
  const latestQuote = booking.quotes.at(-1);
  const settledQuotes = booking.quotes.filter(({ status }) => status !== 'pending').reverse();
  const summary = [booking.provider.businessName, format.money(booking.costTzs)];
  return (
    <>
      <BookingSteps booking={booking} />
      {latestQuote && <QuoteQuestion key={latestQuote.id} booking={booking} quote={latestQuote} />}
      {!booking.endedAt && <WhatNext booking={booking} />}
      {isCompleted && <FinishedWork booking={booking} />}
      {isCompleted && !booking.ownBusiness && (
        <AskForReview
          {...subject}
          ownerId={booking.ownerId}
          subtitle={summary.filter(Boolean).join(' · ')}
        />
      )}
      <BookingFacts booking={booking} />
      {settledQuotes.length > 0 && <SectionTitle>{t('bookings.quote.all')}</SectionTitle>}
      {settledQuotes.map((quote) => (
        <QuoteCard key={quote.id} quote={quote} />
      ))}
      <BookingActions booking={booking} />
    </>
  );
}

export default function BookingScreen({ route }) {
  const { t } = useTranslation();
  const query = useJob(BOOKING, route.params.id);
  const booking = query.data;
  return (
    <Screen
      title={booking ? serviceLabel(booking.serviceName, t) : t('bookings.one')}
      subtitle={booking && providerName(booking.provider, t)}
      actions={[<CallButton key="call" iconOnly phone={booking?.provider.phone} />]}
    >
      <QueryState query={query}>
        {(loaded) => <Booking key={loaded.id} booking={loaded} />}
      </QueryState>
    </Screen>
  );
}
