import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/owner/reminders/NoticeCard';
import { Button } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { useInbox } from '../../hooks/useInbox';
import { useMarkNoticesRead } from '../../hooks/useNotices';
import { openLink } from '../../utils/links';

export default function NoticesScreen() {
  const { t } = useTranslation();
  const { query, items, online } = useInbox();
  const markRead = useMarkNoticesRead();

  function open({ id, readAt }, link) {
    if (id && !readAt) markRead.mutate({ ids: [id] });
    if (link) openLink(link);
  }

  return (
    <Screen title={t('reminders.inbox.title')} scroll={false}>
      <QueryList
        query={query}
        items={items}
        keyOf={({ id, key }) => id ?? key}
        renderItem={(notice) => (
          <NoticeCard notice={notice} onOpen={(link) => open(notice, link)} />
        )}
        header={
          online &&
          query.unread > 0 && (
            <Button
              variant="quiet"
              icon="checkmark-done-outline"
              label={t('reminders.inbox.markAllRead')}
              onPress={() => markRead.mutateAsync({ upTo: items[0].createdAt })}
            />
          )
        }
        empty={{
          icon: 'notifications-outline',
          title: t('reminders.inbox.empty'),
          message: t('reminders.inbox.emptyHelp'),
        }}
      />
    </Screen>
  );
}
