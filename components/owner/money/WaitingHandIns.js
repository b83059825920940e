import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';
import { toast } from '../../../context/dialogs';
import { attributeEdit, receiveEdit } from '../../../domain/money/handIns.js';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const MOST_SHOWN = 20;

/** The oldest hand-ins from `waitingHandIns`. `plateOf(entry)` is for a list of several vehicles. */
export function WaitingHandIns({ handIns, plateOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { save } = useRecordEdits();
  if (handIns.length === 0) return null;

  async function answer(handIn, fields, message) {
    const { received, sameAsId, apartFromId, twin, turnId } = handIn;
    const together = fields.sameAsId && turnId ? [attributeEdit(twin, turnId)] : [];
    await save([receiveEdit(handIn, fields), ...together]);
    const undo = () => save([receiveEdit(handIn, { received, sameAsId, apartFromId })]);
    toast(message, { action: { label: t('hesabu.twin.undo'), onPress: undo } });
  }

  return (
    <Card list>
      {handIns.slice(0, MOST_SHOWN).map((handIn) => {
        const about = { amount: format.money(handIn.amountTzs), date: format.date(handIn.date) };
        const facts = [plateOf?.(handIn), about.date, handIn.byDriver && t('money.byDriver')];
        const { twin } = handIn;
        if (twin) {
          return (
            <Column key={handIn.id} style={styles.question}>
              <Text variant="strong">
                {[plateOf?.(handIn), t('hesabu.twin.title')].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="caption">
                {t(handIn.byDriver ? 'hesabu.twin.help' : 'hesabu.twin.helpKeepers', {
                  ...about,
                  other: format.date(twin.date),
                })}
              </Text>
              <Row>
                <Button
                  grow
                  variant="dark"
                  label={t('hesabu.twin.same')}
                  onPress={() => answer(handIn, { sameAsId: twin.id }, t('hesabu.twin.once'))}
                />
                <Button
                  grow
                  variant="quiet"
                  label={t('hesabu.twin.apart')}
                  onPress={() => answer(handIn, { apartFromId: twin.id }, t('hesabu.twin.twice'))}
                />
              </Row>
            </Column>
          );
        }
        return (
          <ListRow
            key={handIn.id}
            title={`${t('money.kind.hand_in')} · ${about.amount}`}
            subtitle={facts.filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('MoneyForm', { id: handIn.id })}
            action={
              <Button
                variant="dark"
                label={t('money.receive')}
                aria-label={t('money.receiveOne', about)}
                onPress={() => save([receiveEdit(handIn)])}
              />
            }
          />
        );
      })}
      {handIns.some(({ twin }) => !twin) && <Text variant="caption">{t('money.waiting')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ question: { paddingVertical: space.sm } });
