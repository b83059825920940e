import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SEVERAL } from '../../../domain/noticeGroups.js';
import { noticeText } from '../../../domain/noticeText.js';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const SHOWN_AT_FIRST = 3;
const SHOWN_WITH_EACH_TAP = 25;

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

function Heading({ notice, text }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNew = !notice.readAt;
  const icon = notice.settledAt ? 'checkmark-outline' : iconOf(notice);
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={isNew ? 'accent' : 'neutral'} />
      <Column grow gap="xs">
        <Text variant={isNew ? 'strong' : 'body'}>{text}</Text>
        <Row between wrap>
          <Text variant="caption">{format.dateTime(notice.createdAt)}</Text>
          {isNew && <Pill tone="accent" label={t('reminders.inbox.new')} />}
          {notice.settledAt ? <Pill tone="neutral" label={t('reminders.inbox.settled')} /> : null}
        </Row>
      </Column>
    </Row>
  );
}

function Deadlines({ items, onOpen }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {items.slice(0, shown).map((item) => (
        <ListRow
          key={item.key}
          title={noticeText(item, t, language)}
          onPress={() => onOpen(item.link)}
        />
      ))}
      {items.length > shown && (
        <Button
          variant="quiet"
          label={t('reminders.inbox.showMore', { left: items.length - shown })}
          onPress={() => setShown(shown + SHOWN_WITH_EACH_TAP)}
        />
      )}
    </>
  );
}

/** `onOpen(link)` follows the notice, or one of the deadlines that it lists. */
export function NoticeCard({ notice, onOpen }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  if (notice.type !== SEVERAL) {
    return (
      <Card onPress={() => onOpen(notice.link)}>
        <Heading notice={notice} text={noticeText(notice, t, language)} />
      </Card>
    );
  }
  const { count: total, items } = notice.params;
  return (
    <Card>
      <Heading notice={notice} text={t('reminders.inbox.several', { total })} />
      {!notice.settledAt && <Deadlines items={items} onOpen={onOpen} />}
    </Card>
  );
}
