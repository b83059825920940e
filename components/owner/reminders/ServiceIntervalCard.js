import { useTranslation } from 'react-i18next';
import { repeatText } from '../../../domain/records/reminderWords.js';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function ServiceIntervalCard({ vehicle, hasService, onPress }) {
  const { t } = useTranslation();
  const months = repeatText(vehicle.serviceEveryMonths, t);
  const km = useFormat().km(vehicle.serviceEveryKm);
  return (
    <Card list>
      <ListRow
        icon="speedometer-outline"
        tone="neutral"
        title={t('reminders.interval')}
        subtitle={km ? t('reminders.intervalWithKm', { months, km }) : months}
        onPress={onPress}
      >
        {!hasService && <Text variant="caption">{t('reminders.noServiceYet')}</Text>}
      </ListRow>
    </Card>
  );
}
