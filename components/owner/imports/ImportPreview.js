import { useTranslation } from 'react-i18next';
import { placeOf } from '../../../hooks/owner/useImport';
import { errorText } from '../../../utils/i18n';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { Column } from '../../ui/Column';
import { FieldFrame } from '../../ui/FieldFrame';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Pill } from '../../ui/Pill';
import { QueryList } from '../../ui/QueryList';
import { Row } from '../../ui/Row';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ImportColumns } from './ImportColumns';

function Choice({ label, ...rest }) {
  return (
    <FieldFrame label={label}>
      <ChipGroup scroll label={label} {...rest} />
    </FieldFrame>
  );
}

/** The columns, then the problems, then each row as it was understood. A tap leaves a row out. */
export function ImportPreview({ importing, renderRow }) {
  const { t } = useTranslation();
  const { preview, rows, count, leftOut, reread, setColumn, toggle } = importing;
  const { problems, alreadyStored, assumedDateOrder, sheets, missing, rivals } = preview;
  const isAsking = missing.length > 0 || Boolean(rivals);

  const header = (
    <>
      {!isAsking && (
        <Row align="stretch">
          <Stat value={count} label={t('imports.toAdd')} />
          <Stat value={problems.length} label={t('imports.problems')} />
          <Stat value={alreadyStored} label={t('imports.alreadyStored')} />
        </Row>
      )}
      {sheets.length > 1 && (
        <Choice
          label={t('imports.sheet')}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={preview.sheet}
          onChange={(sheet) => reread({ sheet })}
        />
      )}
      <ImportColumns preview={preview} onChange={setColumn} />
      {assumedDateOrder && (
        <Choice
          label={t('imports.dateOrder')}
          options={['dayFirst', 'monthFirst'].map((value) => ({
            value,
            label: t(`imports.${value}`),
          }))}
          value={assumedDateOrder}
          onChange={(order) => reread({ monthFirst: order === 'monthFirst' })}
        />
      )}
      {problems.length > 0 && <Text variant="caption">{t('imports.skipped')}</Text>}
    </>
  );

  const problemCard = ({ line, column, value, reason }) => (
    <Notice
      tone="warning"
      title={[t('imports.line', { line }), column, value].filter(Boolean).join(' · ')}
      message={errorText(reason)}
    />
  );

  function rowCard(row) {
    const isTaken = !leftOut.includes(placeOf(row));
    return (
      <Touchable role="checkbox" aria-checked={isTaken} onPress={() => toggle(placeOf(row))}>
        <Card>
          <Row align="flex-start">
            <Icon name={isTaken ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
            <Column grow gap="xs">
              {renderRow(row)}
              {!isTaken && <Pill label={t('imports.leftOut')} />}
            </Column>
          </Row>
        </Card>
      </Touchable>
    );
  }

  return (
    <QueryList
      items={[...problems, ...rows]}
      extraData={leftOut}
      keyOf={(item) => [placeOf(item), item.column, item.value, item.reason].join('/')}
      header={header}
      empty={
        isAsking
          ? { icon: 'help-circle-outline', title: t('imports.waiting') }
          : { icon: 'checkmark-circle-outline', title: t('imports.nothingNew') }
      }
      renderItem={(item) => (item.reason ? problemCard(item) : rowCard(item))}
    />
  );
}
