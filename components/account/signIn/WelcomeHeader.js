import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';
import { useLanguage } from '../../../hooks/account/useLanguage';
import { useKeyboardOpen } from '../../../hooks/useKeyboardOpen';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { useNarrow } from '../../ui/layout';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';

/** Shrinks to the name alone while the keyboard needs the room. */
export function WelcomeHeader() {
  const { t } = useTranslation();
  const [language, choose] = useLanguage();
  const other = language === 'sw' ? 'en' : 'sw';
  const keyboardOpen = useKeyboardOpen();
  const narrow = useNarrow();
  return (
    <ScreenHeader
      back={false}
      title={t('common.appName')}
      left={
        <Image
          aria-hidden
          alt=""
          source={require('../../../public/icons/icon-192.png')}
          style={styles.mark}
        />
      }
      right={
        <Button
          variant="onDark"
          label={t(`account.languages.${other}`)}
          onPress={() => choose(other)}
          style={styles.language}
        />
      }
    >
      {keyboardOpen ? null : (
        <Column gap="sm" style={styles.pitch}>
          <Text variant={narrow ? 'title' : 'display'} color="onInk">
            {t('account.signIn.headline')}
          </Text>
          <Text variant={narrow ? 'caption' : 'paragraph'} color="onInkSecondary">
            {t('account.signIn.pitch')}
          </Text>
        </Column>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  mark: { width: 52, height: 52, marginHorizontal: -space.sm },
  language: { paddingHorizontal: space.md },
  pitch: { paddingVertical: space.sm },
});
