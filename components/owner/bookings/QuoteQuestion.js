import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { billLimit } from '../../../domain/bookings/quotes.js';
import { useBookingActions } from '../../../hooks/bookings/useBookingActions';
import { useFormat } from '../../../hooks/useFormat';
import { QuoteLines } from '../../bookings/QuoteCard';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** Opens by itself while `quote` is unanswered. Key it by the quote, so that a newer one slides in anew. */
export function QuoteQuestion({ booking, quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { answerQuote } = useBookingActions(booking.id);
  const [isPutOff, setPutOff] = useState(false);
  const isFocused = useIsFocused();
  const isPending = quote.status === 'pending';
  const limit = billLimit(booking.quotes.filter(({ id }) => id !== quote.id));
  const isRevised = booking.quotes.length > 1;
  const answer = (status) => () => answerQuote(quote.id, status);

  return (
    <>
      {isPending && (
        <Notice
          tone="warning"
          title={t('bookings.quote.waiting')}
          message={format.money(quote.totalTzs)}
          action={{ label: t('bookings.quote.review'), onPress: () => setPutOff(false) }}
        />
      )}
      <Sheet
        visible={isPending && isFocused && !isPutOff}
        onClose={() => setPutOff(true)}
        title={isRevised ? t('bookings.quote.revisedQuestion') : t('bookings.quote.question')}
        subtitle={`${t('bookings.quote.sent', { when: format.dateTime(quote.createdAt) })} · ${format.plate(booking.plate)}`}
        footer={
          <Row>
            <Button
              grow
              variant="quiet"
              label={t('bookings.quote.decline')}
              onPress={answer('declined')}
            />
            <Button grow label={t('bookings.quote.approve')} onPress={answer('approved')} />
          </Row>
        }
      >
        <Card inset>
          <QuoteLines quote={quote} />
        </Card>
        <Text variant="caption">
          {limit === null
            ? t('bookings.quote.promise')
            : t('bookings.quote.instead', { total: format.money(limit) })}
        </Text>
      </Sheet>
    </>
  );
}
