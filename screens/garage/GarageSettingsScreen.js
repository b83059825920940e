import { useTranslation } from 'react-i18next';
import { ServiceEditor } from '../../components/garage/garages/ServiceEditor';
import { OpeningHours } from '../../components/owner/garages/OpeningHours';
import { ProviderCard } from '../../components/providers/ProviderCard';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Button } from '../../components/ui/Button';
import { DetailRow } from '../../components/ui/DetailRow';
import { Divider } from '../../components/ui/Divider';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SideBySide } from '../../components/ui/SideBySide';
import { useGarage } from '../../hooks/owner/useGarages';
import { useFormat } from '../../hooks/useFormat';

function Settings({ provider, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen wide title={t('garages.mine')} subtitle={t('garages.mineHelp')}>
      <QueryState query={useGarage(provider.id)}>
        {(garage) => (
          <SideBySide>
            <>
              <SectionTitle>{t('garages.profile')}</SectionTitle>
              <ProviderCard provider={provider}>
                <DetailRow label={t('providers.form.phone')} value={format.phone(provider.phone)} />
                <Button
                  variant="quiet"
                  label={t('providers.editProfile')}
                  onPress={() => navigation.navigate('ProviderForm', { role: 'garage' })}
                />
                <Button
                  variant="quiet"
                  icon="star-outline"
                  label={t('reviews.title')}
                  onPress={() => navigation.navigate('GarageReviews')}
                />
              </ProviderCard>
              <SectionTitle>{t('garages.hours')}</SectionTitle>
              <OpeningHours schedule={garage}>
                <Divider dashed />
                <DetailRow
                  label={t('garages.slotLength')}
                  value={t('garages.minutes', { minutes: garage.slotMinutes })}
                />
                <DetailRow label={t('garages.bays')} value={garage.bays} />
                <Button
                  variant="quiet"
                  label={t('garages.editHours')}
                  onPress={() => navigation.navigate('GarageHours')}
                />
                <Button
                  variant="link"
                  label={t('bookings.garage.bays.open')}
                  onPress={() => navigation.navigate('GarageBays')}
                />
              </OpeningHours>
            </>
            <ServiceEditor garage={garage} />
          </SideBySide>
        )}
      </QueryState>
    </Screen>
  );
}

export default function GarageSettingsScreen({ navigation }) {
  return (
    <ProviderGate role="garage">
      {(provider) => <Settings provider={provider} navigation={navigation} />}
    </ProviderGate>
  );
}
