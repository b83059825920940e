import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '../ui/Notice';

const SET_IN_SETTINGS = ['location_denied', 'location_approximate'];

/** A warning about a missing position. A phone stops asking after a refusal, so it offers settings. */
export function LocationNotice({ problem, action, ...texts }) {
  const { t } = useTranslation();
  const isRefused = SET_IN_SETTINGS.includes(problem?.reason) && Platform.OS !== 'web';
  const openSettings = { label: t('files.openSettings'), onPress: () => Linking.openSettings() };
  return <Notice tone="warning" action={isRefused ? openSettings : action} {...texts} />;
}
