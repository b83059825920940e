import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { licenceStage } from '../../../domain/drivers/profile.js';
import { useDriver } from '../../../hooks/driver/useDrivers';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { Notice } from '../../ui/Notice';

/** Why owners cannot find this driver, or soon will not. */
export function ListingNotices({ provider: { id, licenceExpiryDate } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: driver } = useDriver(id);
  const stage = licenceStage(licenceExpiryDate, useToday());
  const renew = () => navigation.navigate('ProviderForm', { role: 'driver' });
  const publish = () => navigation.navigate('DriverProfileForm');
  return (
    <>
      {stage && (
        <Notice
          tone={stage === 'expired' ? 'bad' : 'warning'}
          message={t(`notices.driverLicence_${stage}`, {
            expiryDate: format.date(licenceExpiryDate),
          })}
          action={{ label: t('drivers.sendLicence'), onPress: renew }}
        />
      )}
      {driver?.dailyRateTzs === null && (
        <Notice
          tone="warning"
          message={t('drivers.unpublished')}
          action={{ label: t('drivers.setUp'), onPress: publish }}
        />
      )}
    </>
  );
}
