import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

export function ImportButton({ vehicleId, ownerId, onlyCosts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = vehicleId ? { vehicleId } : { ...(ownerId && { ownerId }) };
  return (
    <Button
      variant="link"
      label={onlyCosts ? t('imports.money.onlyCosts') : t('imports.money.title')}
      onPress={() => navigation.navigate('MoneyImport', params)}
    />
  );
}
