import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';

const CREDITS = [
  { name: 'places', icon: 'location-outline', url: 'https://www.geonames.org/about.html' },
  { name: 'font', icon: 'text-outline', url: 'https://github.com/JulietaUla/Montserrat' },
  { name: 'icons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
  { name: 'swahili', icon: 'language-outline' },
];

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.credits.title')}>
      <Card list>
        {CREDITS.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.credits.${name}`)}
            subtitle={t(`account.credits.${name}Help`)}
            onPress={url && (() => Linking.openURL(url))}
          />
        ))}
      </Card>
    </Screen>
  );
}
