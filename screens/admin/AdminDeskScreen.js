import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactBox } from '../../components/admin/desk/ContactBox';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useAccountsWith } from '../../hooks/admin/useDesk';

const LINKS = [
  { screen: 'AdminReviews', icon: 'star-outline', title: 'desk.reviews.title' },
  { screen: 'AdminPlace', icon: 'location-outline', title: 'desk.place.title' },
  { screen: 'AdminActs', icon: 'list-outline', title: 'desk.record' },
];

function Found({ contact, onOpen }) {
  const { t } = useTranslation();
  const query = useAccountsWith(contact);
  const rows = query.items.map(({ id, displayName, phone }) => (
    <ListRow
      key={id}
      icon="person-outline"
      title={displayName ?? t('desk.unnamed')}
      subtitle={contact.phone && contact.phone !== phone ? t('desk.hadNumber') : undefined}
      onPress={() => onOpen(id)}
    />
  ));
  const none = <Notice message={t('desk.noAccount')} />;
  return (
    <QueryState query={query}>
      {() => (rows.length > 0 ? <Card list>{rows}</Card> : none)}
    </QueryState>
  );
}

export default function AdminDeskScreen({ navigation }) {
  const { t } = useTranslation();
  const [contact, setContact] = useState(null);
  const open = (id) => navigation.navigate('AdminAccount', { id });
  return (
    <Screen title={t('deskTabs.desk')}>
      <ContactBox title={t('desk.findAccount')} action={t('desk.find')} onSubmit={setContact} />
      {contact ? <Found contact={contact} onOpen={open} /> : null}
      <Card list>
        {LINKS.map(({ screen, icon, title }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(title)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Screen>
  );
}
