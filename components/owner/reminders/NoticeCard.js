import { useTranslation } from 'react-i18next';
import { noticeText } from '../../../domain/noticeText.js';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { IconTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

// By the first part of a notice's link.
const ICONS = {
  bookings: 'construct-outline',
  reservations: 'car-outline',
  orders: 'cube-outline',
  hires: 'person-outline',
  emergencies: 'warning-outline',
  invitations: 'mail-open-outline',
  review: 'star-outline',
  reviews: 'star-outline',
};

function iconOf({ type, link }) {
  if (type.startsWith('reminder.')) return 'alarm-outline';
  return ICONS[link?.split('/')[0]] ?? 'notifications-outline';
}

export function NoticeCard({ notice, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNew = !notice.readAt;
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile icon={iconOf(notice)} tone={isNew ? 'accent' : 'neutral'} />
        <Column grow gap="xs">
          <Text variant={isNew ? 'strong' : 'body'}>{noticeText(notice, t, format.language)}</Text>
          <Row between wrap>
            <Text variant="caption">{format.dateTime(notice.createdAt)}</Text>
            {isNew && <Pill tone="accent" label={t('reminders.inbox.new')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
