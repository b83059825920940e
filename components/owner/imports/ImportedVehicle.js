import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Pill } from '../../ui/Pill';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const DATE = /^\d{4}-\d\d-\d\d$/;

/** What a row of a fleet's sheet adds or changes. */
export function ImportedVehicle({ row: { plate, isNew, changes } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const formats = {
    driverPhone: format.phone,
    fuel: (value) => t(`fuel.${value}`),
    body: (value) => t(`vehicles.bodies.${value}`),
    use: (value) => t(`vehicles.uses.${value}`),
  };

  function textOf({ field, value, was }) {
    const shown = formats[field] ?? (DATE.test(value) ? format.date : String);
    return was ? t('imports.was', { value: shown(value), was: shown(was) }) : shown(value);
  }

  return (
    <>
      <Row wrap between>
        <Plate plate={plate} />
        {isNew && <Pill tone="accent" label={t('imports.isNew')} />}
      </Row>
      {changes.map((change) => (
        <Text key={change.field} variant="caption">
          {t(`imports.field.${change.field}`)}: <Text variant="strong">{textOf(change)}</Text>
        </Text>
      ))}
    </>
  );
}
