import { useTranslation } from 'react-i18next';
import { WhoseLicence } from '../../components/owner/driving/WhoseLicence';
import { PaperCost } from '../../components/owner/money/PaperCost';
import { OtherYears } from '../../components/owner/papers/OtherYears';
import { PaperFacts } from '../../components/owner/papers/PaperFacts';
import { PaperFiles } from '../../components/owner/papers/PaperFiles';
import { RenewButton } from '../../components/owner/papers/RenewButton';
import { UndatedNotice } from '../../components/owner/papers/UndatedNotice';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Plate } from '../../components/ui/Plate';
import { Screen } from '../../components/ui/Screen';
import { confirm } from '../../context/dialogs';
import { may } from '../../domain/records/access.js';
import { editsBeforeDeleting } from '../../domain/records/replacements.js';
import { vehicleName } from '../../domain/vehicleName.js';
import { usePaper } from '../../hooks/owner/usePapers';
import { usePaperWords } from '../../hooks/owner/usePaperWords';
import { useFormat } from '../../hooks/useFormat';
import { useRecordEdits } from '../../hooks/useRecordEdits';

export default function DocumentDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePaperWords();
  const { save } = useRecordEdits();
  const { documentId } = route.params;
  const paper = usePaper(documentId);
  if (!paper) return <RecordNotHere title={t('papers.gone')} />;

  const { standing, series, document } = paper;
  const { vehicle, access } = standing;
  const mayEdit = may(access, 'keep');
  const name = words.name(document);
  const edit = () => navigation.navigate('DocumentForm', { documentId });

  async function remove() {
    const question = { title: t('papers.deleteTitle', { name }), message: t('papers.deleteHelp') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    await save([
      ...editsBeforeDeleting(standing.documents, documentId),
      { resource: 'documents', action: 'delete', recordId: documentId },
    ]);
    navigation.goBack();
  }

  return (
    <Screen
      subtitle={vehicleName(vehicle)}
      title={name}
      right={<Plate plate={vehicle.plate} />}
      actions={[mayEdit && { icon: 'create-outline', label: t('papers.edit'), onPress: edit }]}
      footer={
        mayEdit && series.latest.expiryDate && !series.next && <RenewButton series={series} />
      }
    >
      {series.openGap && (
        <Notice tone="warning" title={t('papers.gap')} message={words.gap(series.openGap)} />
      )}
      {series.next && document.id === series.shown.id && (
        <Notice
          tone={series.openGap ? 'neutral' : 'good'}
          message={t('papers.renewedFrom', { date: format.date(series.next.startsOn) })}
        />
      )}
      {series.undated.includes(document) && <UndatedNotice paper={document} standing={standing} />}
      <PaperFacts series={series} document={document} />
      <PaperFiles standing={standing} document={document} onAdd={mayEdit && edit} />
      {mayEdit && <WhoseLicence standing={standing} document={document} />}
      {mayEdit && <PaperCost record={standing} document={document} />}
      <OtherYears series={series} document={document} />
      {mayEdit && (
        <Button variant="danger" icon="trash-outline" label={t('papers.delete')} onPress={remove} />
      )}
    </Screen>
  );
}
