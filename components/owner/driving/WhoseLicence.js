import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../context/dialogs';
import { driverOn } from '../../../domain/drivers/assignments.js';
import { handedOnEdits } from '../../../hooks/owner/useAssignmentForm';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { useToday } from '../../../hooks/useToday';
import { withFile } from '../../../store/withFile';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** On a document that may be a driving licence: lets its keeper say which driver's it is. */
export function WhoseLicence({ standing, document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = useRecordEdits();
  const driver = driverOn(standing, useToday());
  const { id: documentId, vehicleId, type, preset, fileUrl, expiryDate } = document;
  if (type !== 'licence' || (preset && preset !== 'driving_licence')) return null;

  const holder = standing.assignments.find(
    (one) => one.licenceExpiryDate === expiryDate && (!fileUrl || one.fileUrl === fileUrl),
  );
  if (holder)
    return <Notice tone="good" message={t('driving.licenceGiven', { name: holder.name })} />;

  async function give() {
    const question = {
      title: t('driving.licenceOf', { name: driver.name }),
      message: t('driving.replaceLicence'),
    };
    if ((driver.fileUrl || driver.licenceExpiryDate) && !(await confirm(question))) return;
    const fields = { licenceExpiryDate: expiryDate };
    const edit = { resource: 'assignments', action: 'update', recordId: driver.id, fields };
    await save([await withFile(edit, fileUrl ? document : null), ...handedOnEdits(document)]);
  }

  return (
    <>
      {driver && (
        <Button
          variant="dark"
          label={t('driving.licenceOf', { name: driver.name })}
          onPress={give}
        />
      )}
      <Button
        variant="quiet"
        label={t(driver ? 'driving.licenceOfNew' : 'driving.licenceOfDriver')}
        onPress={() => navigation.navigate('AssignmentForm', { vehicleId, documentId })}
      />
    </>
  );
}
