import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/contact.js';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

export function ActCard({ act, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actor = act.actorId && (act.actorName ?? t('desk.unnamed'));
  return (
    <Card>
      <ListRow
        title={t(`desk.acts.${act.act}`)}
        subtitle={joined(act.userName, act.detail && formatPhone(act.detail))}
        onPress={onPress}
      >
        {act.reason ? <Text>{act.reason}</Text> : null}
        <Text variant="caption">{joined(actor, format.dateTime(act.createdAt))}</Text>
      </ListRow>
    </Card>
  );
}
