import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../../context/dialogs';
import { NEW_VEHICLE, planStack } from '../../../../domain/records/readPapers.js';
import { makeAndModel } from '../../../../domain/vehicleName.js';
import { usePaperReadings } from '../../../../hooks/owner/usePaperReadings';
import { usePaperWords } from '../../../../hooks/owner/usePaperWords';
import { useRecordsForPapers, useSavePaper } from '../../../../hooks/owner/useSavePaper';
import { useFormat } from '../../../../hooks/useFormat';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import { openPapers } from '../../../../store/paperIntake';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { Pill } from '../../../ui/Pill';
import { Plate } from '../../../ui/Plate';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { whyUnread } from './ReadingState';

const joined = (parts, between = ' · ') => parts.filter(Boolean).join(between);

function StackRow({ row, records, onOpen, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePaperWords();
  const { paper, values, state, isReading } = row;
  const known = records.find(({ vehicle }) => vehicle.id === values.vehicleId)?.vehicle;
  const plate = known?.plate ?? values.plate;
  const title = values.type ? words.name(values) : (paper.file?.name ?? t('reading.paper'));
  const details = joined([
    values.issueDate && t('papers.startsOn', { date: format.date(values.issueDate) }),
    values.issuer,
    values.number,
  ]);
  const described = joined([makeAndModel(values), values.year, values.chassisNumber], ' ');
  return (
    <ListRow
      title={title}
      onPress={onOpen}
      action={
        <IconButton icon="close" label={t('reading.leaveOut', { title })} onPress={onRemove} />
      }
    >
      <Text>{whyUnread(row, t) ?? words.validity({ ...values, issueDate: null })}</Text>
      {details ? <Text variant="caption">{details}</Text> : null}
      {values.vehicleId === NEW_VEHICLE && plate ? (
        <Text variant="caption" color="good">
          {joined([t('reading.newVehicle'), described])}
        </Text>
      ) : null}
      <Row wrap>
        {plate && values.type ? <Plate plate={plate} /> : null}
        {state === 'copy' && <Pill label={t('reading.copy')} />}
        {state === 'unsure' && !isReading && <Pill tone="warning" label={t('reading.unsure')} />}
      </Row>
    </ListRow>
  );
}

/** Many papers as one list. Those that were read whole are saved together; the others open their form. */
export function PaperStack({ papers, vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecordsForPapers();
  const savePaper = useSavePaper();
  const [left, setLeft] = useState(papers);
  const readings = usePaperReadings(left);
  const read = left.map((paper, index) => ({ ...paper, ...readings[index], paper }));
  const rows = planStack(read, records, vehicleId).map((plan, at) => ({ ...read[at], ...plan }));
  const ready = rows.filter(({ state }) => state === 'ready');
  const isDone = rows.every(({ state }) => state === 'copy');
  const remove = (paper) => setLeft((now) => now.filter((other) => other !== paper));

  useLeaveGuard({
    shouldAsk: () => !isDone,
    ask: () =>
      confirm({
        title: t('reading.leaveTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        danger: true,
      }),
  });

  async function saveReady() {
    for (const { paper, values } of ready) {
      await savePaper(values, { once: true });
      remove(paper);
    }
    toast(t('reading.saved', { count: ready.length }));
  }

  const open = (paper) =>
    openPapers({
      files: paper.file && [paper.file],
      text: paper.text,
      vehicleId,
      onSaved: () => remove(paper),
    });
  const footer = isDone ? (
    <Button label={t('common.close')} onPress={() => navigation.goBack()} />
  ) : (
    ready.length > 0 && (
      <Button label={t('reading.saveAll', { count: ready.length })} onPress={saveReady} />
    )
  );

  return (
    <Screen title={t('reading.titleOfStack')} subtitle={t('reading.stackHelp')} footer={footer}>
      {rows.length === 0 ? (
        <EmptyState icon="documents-outline" title={t('reading.noneLeft')} />
      ) : (
        <Card list>
          {rows.map((row) => (
            <StackRow
              key={papers.indexOf(row.paper)}
              row={row}
              records={records}
              onOpen={() => open(row.paper)}
              onRemove={() => remove(row.paper)}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
