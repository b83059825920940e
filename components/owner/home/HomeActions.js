import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import { useDeletedVehicleRecords } from '../../../hooks/useVehicleRecords';
import { Button } from '../../ui/Button';

export function HomeActions({ hasVehicles }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDeleted = useDeletedVehicleRecords().length > 0;
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <>
      <Button
        variant="emergency"
        icon="warning"
        label={t('home.emergency')}
        onPress={open('Emergency')}
        style={styles.emergency}
      />
      {hasVehicles && (
        <Button
          variant="quiet"
          icon="camera-outline"
          label={t('reading.add')}
          onPress={open('CheckPapers')}
        />
      )}
      {hasVehicles && (
        <Button
          variant="quiet"
          icon="add"
          label={t('vehicles.add')}
          onPress={open('VehicleForm')}
        />
      )}
      {hasDeleted && (
        <Button
          variant="link"
          label={t('vehicles.deletedList')}
          onPress={open('DeletedVehicles')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ emergency: { minHeight: 64, borderRadius: radii.card } });
