import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { vehicleLine } from '../../../domain/vehicleName.js';
import { useHistoryImport } from '../../../hooks/owner/useHistoryImport';
import { errorText } from '../../../utils/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ImportPreview } from './ImportPreview';

export function ImportSteps({ vehicleRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle } = vehicleRecord;
  const { file, preview, error, busy, choose, reread, store } = useHistoryImport(vehicle.id);
  const count = preview?.records.length;

  async function confirmImport() {
    toast(t('history.import.done', { count: await store() }), { tone: 'good' });
    navigation.goBack();
  }

  const footer = (
    <>
      {count > 0 && (
        <Button label={t('history.import.confirm', { count })} onPress={confirmImport} />
      )}
      <Button
        variant={count > 0 ? 'link' : 'accent'}
        label={file ? t('history.import.chooseAnother') : t('history.import.choose')}
        busy={busy}
        onPress={choose}
      />
    </>
  );

  return (
    <Screen
      title={t('history.import.title')}
      subtitle={vehicleLine(vehicle)}
      scroll={!preview}
      footer={footer}
    >
      {preview ? (
        <ImportPreview preview={preview} vehicleRecord={vehicleRecord} onReread={reread} />
      ) : (
        <>
          {error && <Notice tone="bad" title={file.name} message={errorText(error)} />}
          <Card>
            <ListRow icon="grid-outline" title={t('history.import.help')} />
            <Text variant="paragraph">{t('history.import.columnsHelp')}</Text>
          </Card>
        </>
      )}
    </Screen>
  );
}
