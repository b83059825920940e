import { useTranslation } from 'react-i18next';
import { noticeText } from '../../../domain/noticeText.js';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { IconTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function NoticeCard({ notice, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNew = !notice.readAt;
  const icon = notice.type.startsWith('reminder.') ? 'alarm-outline' : 'notifications-outline';
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={isNew ? 'accent' : 'neutral'} />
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
