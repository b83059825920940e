import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
