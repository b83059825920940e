import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { receiveEdit } from '../../../domain/money/handIns.js';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordEdits } from '../../../hooks/useRecordEdits';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const MOST_SHOWN = 20;

/** The oldest hand-ins that nobody has marked received. `plateOf(entry)` is for a list of several vehicles. */
export function WaitingHandIns({ handIns, plateOf }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { save } = useRecordEdits();
  if (handIns.length === 0) return null;
  return (
    <Card list>
      {handIns.slice(0, MOST_SHOWN).map((handIn) => {
        const about = { amount: format.money(handIn.amountTzs), date: format.date(handIn.date) };
        const facts = [plateOf(handIn), about.date, handIn.byDriver && t('money.byDriver')];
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
      <Text variant="caption">{t('money.waiting')}</Text>
    </Card>
  );
}
