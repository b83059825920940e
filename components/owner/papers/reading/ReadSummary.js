import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../../constants/theme';
import { addDays } from '../../../../domain/dates.js';
import { kindOf, neverExpires } from '../../../../domain/records/paperPresets.js';
import { usePaperWords } from '../../../../hooks/owner/usePaperWords';
import { useLeadDays } from '../../../../hooks/owner/useReminders';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Column';
import { DetailRow } from '../../../ui/DetailRow';
import { Divider } from '../../../ui/Divider';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { ExpiryField } from '../ExpiryField';
import { PlaceInText } from './PlaceInText';
import { PlaceOnPaper } from './PlaceOnPaper';

const MARKED = ['expiryDate', 'issueDate', 'number', 'issuer', 'plate', 'type'];

function WhatFollows({ paper, documents }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const firstNotice = addDays(paper.expiryDate, -useLeadDays());
  if (paper.expiryDate < today) return <Text color="bad">{t('reading.expired')}</Text>;
  // The reminder is then the other paper's.
  const outlasts = (other) =>
    kindOf(other) === kindOf(paper) && other.expiryDate >= paper.expiryDate;
  if (documents.some(outlasts)) return null;
  return (
    <Text variant="caption">
      {firstNotice > today
        ? t('reading.remindedOn', { date: format.date(firstNotice) })
        : t('reading.endsSoon')}
    </Text>
  );
}

/** What was read, under the part of the paper that says so. A tap on a value shows its place. */
export function ReadSummary({ form, paper, reading, source: { file, text }, documents, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePaperWords();
  const [chosen, setChosen] = useState(null);
  const places = MARKED.flatMap((name) => reading.places[name] ?? []);
  const place = reading.places[chosen] ?? places[0];
  const asksDate = !reading.expiryDate && !neverExpires(paper);
  const facts = [
    ['type', t('reading.paper'), words.name(paper)],
    ['issueDate', t('reading.starts'), format.date(paper.issueDate)],
    ['issuer', t('papers.issuer'), paper.issuer],
    ['number', t('papers.number'), paper.number],
    ['plate', t('vehicles.plate'), reading.plate && format.plate(reading.plate)],
  ].filter(([, , value]) => value);

  return (
    <>
      {text ? (
        <PlaceInText text={text} places={places} place={place} />
      ) : (
        <PlaceOnPaper
          file={{ ...file, previews: reading.previews }}
          turn={reading.turn}
          places={places}
          place={place}
        />
      )}
      <Card>
        <Row between>
          {asksDate ? (
            <Text color="warning" style={styles.headline}>
              {t('reading.noDate')}
            </Text>
          ) : (
            <Touchable onPress={() => setChosen('expiryDate')} style={styles.headline}>
              {paper.expiryDate && <Text variant="overline">{t('reading.expires')}</Text>}
              <Text variant="title">{format.date(paper.expiryDate) || t('papers.noExpiry')}</Text>
            </Touchable>
          )}
          <Button variant="link" label={t('reading.change')} onPress={onChange} />
        </Row>
        {asksDate && <ExpiryField form={form} />}
        {paper.expiryDate && <WhatFollows paper={paper} documents={documents} />}
        <Divider dashed />
        <Column style={styles.facts}>
          {facts.map(([name, label, value]) => (
            <Touchable key={name} onPress={() => setChosen(name)} style={styles.fact}>
              <DetailRow label={label} value={value} />
            </Touchable>
          ))}
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flex: 1 },
  facts: { gap: 0, marginVertical: -10 },
  fact: { minHeight: sizes.touch - 4, justifyContent: 'center' },
});
