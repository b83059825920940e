import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { startOfLastTwelveMonths } from '../../../domain/history/costs.js';
import { economyOf } from '../../../domain/money/fuel.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

export const FuelEconomy = memo(function FuelEconomy({ record }) {
  const { t } = useTranslation();
  const format = useFormat();
  const economy = economyOf(record, { from: startOfLastTwelveMonths(useToday()) });
  if (!economy) {
    const buysFuel =
      record.vehicle.fuel !== 'electric' && record.expenses.some(({ kind }) => kind === 'fuel');
    return buysFuel && <Text variant="caption">{t('money.economy.unknown')}</Text>;
  }
  const { kmPerLitre, unit, isEstimate, worse } = economy;
  function inWords(value) {
    const figure = t(`money.economy.${unit}`, { figure: value.toFixed(isEstimate ? 0 : 1) });
    return isEstimate ? t('money.economy.about', { figure }) : figure;
  }
  return (
    <>
      <Card>
        <ListRow
          icon="speedometer-outline"
          title={inWords(kmPerLitre)}
          subtitle={isEstimate ? t('money.economy.estimate') : t('money.economy.measured')}
        />
      </Card>
      {worse && (
        <Notice
          tone="warning"
          title={t('money.economy.worse')}
          message={t('money.economy.worseHelp', {
            from: format.date(worse.from),
            to: format.date(worse.to),
            figure: inWords(worse.kmPerLitre),
            usual: worse.usual.toFixed(isEstimate ? 0 : 1),
          })}
        />
      )}
    </>
  );
});
