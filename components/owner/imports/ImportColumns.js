import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../../constants/theme';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const NOT_READ = 'none';

/** What each column was taken for. A tap asks what it holds. */
export function ImportColumns({ preview: { columns, fields, missing, rivals }, onChange }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState({});
  const meaningOf = (field) => (field ? t(`imports.field.${field}`) : t('imports.notRead'));
  const nameOf = ({ heading, index }) => heading || t('imports.column', { number: index + 1 });
  const close = () => setAsked({ ...asked, open: false });
  const { column } = asked;

  function answer(value) {
    close();
    onChange(column?.index, value === NOT_READ ? '' : value);
  }

  const question = rivals
    ? t('imports.whichRival', rivals)
    : missing.length > 0 && t('imports.whichColumn', { names: missing.map(meaningOf).join(', ') });

  return (
    <Card>
      {question ? (
        <Notice tone="warning" icon="help-circle-outline" message={question} />
      ) : (
        <Text variant="caption">{t('imports.columnsHint')}</Text>
      )}
      <Row wrap gap="xs" align="stretch">
        {columns.map((one) => (
          <Touchable
            key={one.index}
            label={`${nameOf(one)}: ${meaningOf(one.field)}`}
            style={[styles.column, !one.field && styles.notRead]}
            onPress={() => setAsked({ column: one, open: true })}
          >
            <Text variant="caption">{nameOf(one)}</Text>
            <Text variant="strong">{meaningOf(one.field)}</Text>
          </Touchable>
        ))}
      </Row>
      <Sheet
        visible={Boolean(asked.open)}
        onClose={close}
        title={column && nameOf(column)}
        subtitle={column?.sample ? t('imports.forExample', { value: column.sample }) : undefined}
      >
        <Text variant="strong">{t('imports.whatIsIn')}</Text>
        <ChipGroup
          label={t('imports.whatIsIn')}
          options={[null, ...fields].map((field) => ({
            value: field ?? NOT_READ,
            label: meaningOf(field),
          }))}
          value={column?.field ?? NOT_READ}
          onChange={answer}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  notRead: { borderStyle: 'dashed', borderColor: colors.secondary, backgroundColor: colors.card },
});
