import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { isOfKind } from '../../../hooks/owner/useFilledByReading';
import { usePaperReading } from '../../../hooks/owner/usePaperReadings';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OtherPlate } from './reading/PaperVehicle';
import { PlaceOnPaper } from './reading/PlaceOnPaper';

/** Asks the owner for the expiry date that a paper was saved without, and offers the one on its file. */
export function UndatedNotice({ paper, standing: { vehicle, access } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { save } = useRecordEdits();
  const mayEdit = may(access, 'keep');
  const { reading } = usePaperReading(mayEdit ? { file: paper } : undefined);
  const edit = () => navigation.navigate('DocumentForm', { documentId: paper.id });

  const expiryDate = reading?.expiryDate;
  if (!expiryDate || !isOfKind(reading, paper) || expiryDate < paper.issueDate) {
    const addDate = { label: t('papers.addDate'), onPress: edit };
    return <Notice tone="warning" message={t('papers.undatedHelp')} action={mayEdit && addDate} />;
  }

  // Without its start, a paper that begins next month would count as cover today.
  const issueDate = paper.issueDate ? null : reading.issueDate;
  const fields = { expiryDate, ...(issueDate && { issueDate }) };
  const dates = { date: format.date(expiryDate), start: format.date(issueDate) };
  return (
    <Notice message={t(issueDate ? 'reading.saysPeriod' : 'reading.saysExpiry', dates)}>
      <PlaceOnPaper
        file={paper}
        turn={reading.turn}
        places={Object.keys(fields).map((name) => reading.places[name])}
        place={reading.places.expiryDate}
      />
      <OtherPlate plate={reading.plate} vehicle={vehicle} />
      <Button
        variant="dark"
        label={t('reading.useDate')}
        onPress={() =>
          save([{ resource: 'documents', action: 'update', recordId: paper.id, fields }])
        }
      />
      <Button variant="link" label={t('reading.otherDate')} onPress={edit} />
    </Notice>
  );
}
