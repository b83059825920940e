import { useTranslation } from 'react-i18next';
import { confirm, showError } from '../../../context/dialogs';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';

export function SpaceRow({ space, onEdit, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { label, hourlyRateTzs, active, plate } = space;

  async function remove() {
    const isSure = await confirm({
      title: t('parking.yard.removeTitle', { label }),
      message: t('parking.yard.removeHelp'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (isSure) await onRemove().catch(showError);
  }

  const state = active
    ? { tone: 'good', label: t('parking.yard.empty') }
    : { tone: 'neutral', label: t('parking.yard.inactive') };
  return (
    <Card list>
      <ListRow
        title={label}
        subtitle={t('parking.perHour', { rate: format.money(hourlyRateTzs) })}
        right={plate ? null : <Pill {...state} />}
        onPress={onEdit}
        action={
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('parking.yard.remove', { label })}
            onPress={remove}
          />
        }
      >
        {plate ? (
          <Row>
            <Plate plate={plate} />
          </Row>
        ) : null}
      </ListRow>
    </Card>
  );
}
