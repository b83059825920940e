import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../context/dialogs';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { formOfEdit } from './formOfEdit';

export function RefusalActions({ edit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { retry, discard, moveToVehicle } = useRecordEdits();
  const { key, waitingCount: count, existingVehicleId, correctable } = edit;
  const canMove = Boolean(existingVehicleId) && count > 0;

  async function move() {
    await moveToVehicle(key, existingVehicleId);
    toast(t('sync.moved'));
  }

  async function askAndDiscard() {
    const agreed = await confirm({
      title: t('sync.discardTitle'),
      message: count > 0 ? t('sync.discardWaiting', { count }) : t('sync.discardHelp'),
      confirmLabel: t('sync.discard'),
      danger: true,
    });
    if (agreed) await discard(key);
  }

  if (edit.state === 'lost') {
    return <Button variant="quiet" label={t('sync.discard')} onPress={askAndDiscard} />;
  }
  return (
    <Column gap="sm">
      {canMove && <Button label={t('sync.move', { count })} onPress={move} />}
      {correctable && (
        <Button
          variant={canMove ? 'dark' : 'accent'}
          label={t('sync.correct')}
          onPress={() => navigation.navigate(...formOfEdit(edit))}
        />
      )}
      <Row>
        <Button grow variant="quiet" label={t('common.retry')} onPress={() => retry(key)} />
        <Button grow variant="danger" label={t('sync.discard')} onPress={askAndDiscard} />
      </Row>
    </Column>
  );
}
