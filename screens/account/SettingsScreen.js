import { useTranslation } from 'react-i18next';
import { HomeScreenHint } from '../../components/account/HomeScreenHint';
import { DownloadDataButton } from '../../components/account/settings/DownloadDataButton';
import { LeadDaysForm } from '../../components/account/settings/LeadDaysForm';
import { NotificationSwitches } from '../../components/account/settings/NotificationSwitches';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { LANGUAGES } from '../../utils/i18n';
import { useLanguage } from '../../hooks/account/useLanguage';
import { useLeaveAccount } from '../../hooks/account/useLeaveAccount';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [language, chooseLanguage] = useLanguage();
  const { signOutEverywhere } = useLeaveAccount();
  const languages = LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }));
  return (
    <Screen title={t('account.settings.title')}>
      <SectionTitle>{t('account.settings.language')}</SectionTitle>
      <ChipGroup
        label={t('account.settings.language')}
        options={languages}
        value={language}
        onChange={chooseLanguage}
      />
      <SectionTitle>{t('account.settings.notifications')}</SectionTitle>
      <NotificationSwitches />
      <LeadDaysForm />
      <SectionTitle>{t('account.settings.lostPhone')}</SectionTitle>
      <Card>
        <Text>{t('account.settings.lostPhoneHelp')}</Text>
        <Button
          variant="quiet"
          icon="log-out-outline"
          label={t('account.signOut.everywhere')}
          onPress={signOutEverywhere}
        />
      </Card>
      <SectionTitle>{t('account.settings.data')}</SectionTitle>
      <HomeScreenHint />
      <Card>
        <Text>{t('account.settings.downloadHelp')}</Text>
        <DownloadDataButton />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
