import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

export function ImportButton({ vehicleId, ownerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = vehicleId ? { vehicleId } : { ...(ownerId && { ownerId }) };
  return (
    <Button
      variant="link"
      label={t('imports.money.title')}
      onPress={() => navigation.navigate('MoneyImport', params)}
    />
  );
}
