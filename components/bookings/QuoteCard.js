import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export const QUOTE_TONES = { pending: 'warning', approved: 'good', declined: 'bad' };

export function QuoteLines({ quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {quote.items.map(({ description, amountTzs }, index) => (
        <DetailRow key={index} label={description} value={format.money(amountTzs)} />
      ))}
      <Divider dashed />
      <DetailRow total label={t('bookings.quote.total')} value={format.money(quote.totalTzs)} />
      {quote.note ? <Text>{quote.note}</Text> : null}
    </>
  );
}

export function QuoteCard({ quote, children }) {
  const { t } = useTranslation();
  const when = useFormat().dateTime(quote.createdAt);
  return (
    <Card>
      <Row between wrap>
        <Pill
          tone={QUOTE_TONES[quote.status] ?? 'neutral'}
          label={t(`bookings.quote.status.${quote.status}`)}
        />
        <Text variant="caption">{t('bookings.quote.sent', { when })}</Text>
      </Row>
      <QuoteLines quote={quote} />
      {quote.inPerson ? <Text variant="caption">{t('board.quote.noted')}</Text> : null}
      {children}
    </Card>
  );
}
