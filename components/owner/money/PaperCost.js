import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { costOfPaper } from '../../../domain/money/ledger.js';
import { isPersonal } from '../../../domain/records/paperPresets.js';
import { useFormat } from '../../../hooks/useFormat';
import { useHasHistory } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** What a paper cost or, until that is entered, the offer to enter it. */
export function PaperCost({ record, document }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const hasHistory = useHasHistory();
  const cost = costOfPaper(record, document.id);
  const open = (params) => () => navigation.navigate('MoneyForm', params);
  if (cost) {
    return (
      <Card>
        <ListRow
          icon="cash-outline"
          title={t('money.paper.paid')}
          subtitle={format.date(cost.date)}
          right={format.money(cost.amountTzs)}
          onPress={open({ id: cost.id })}
        />
      </Card>
    );
  }
  if (!hasHistory || isPersonal(document)) return null;
  return (
    <Button
      variant="quiet"
      icon="cash-outline"
      label={t('money.paper.add')}
      onPress={open({ vehicleId: document.vehicleId, documentId: document.id })}
    />
  );
}
