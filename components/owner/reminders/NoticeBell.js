import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../../hooks/useNotices';
import { IconButton } from '../../ui/IconButton';

export function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unread } = useNotices();
  return (
    <IconButton
      filled
      icon="notifications-outline"
      label={unread > 0 ? t('reminders.inbox.withUnread', { unread }) : t('reminders.inbox.title')}
      badge={unread}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
