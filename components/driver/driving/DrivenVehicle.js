import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ownTurn } from '../../../domain/drivers/assignments.js';
import { earns } from '../../../domain/money/handIns.js';
import { useOwnerPhone } from '../../../hooks/useDriving';
import { useToday } from '../../../hooks/useToday';
import { LicencePill } from '../../driving/LicencePill';
import { isUnanswered, ReportRow, reportsOf } from '../../driving/ReportRow';
import { VehicleCard } from '../../owner/home/VehicleCard';
import { Button } from '../../ui/Button';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { lazyComponent } from '../../ui/lazyComponent';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';

const RECENT = 3;
const DriverMoney = lazyComponent(() => import('./DriverMoney'), {
  silent: true,
});

/** Someone else's vehicle, with all that its driver does. */
export function DrivenVehicle({ standing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle } = standing;
  const phone = useOwnerPhone(vehicle);
  const turn = ownTurn(standing, useToday());
  const reports = reportsOf(standing).filter((one, index) => index < RECENT || isUnanswered(one));
  const open = (screen, params) => () =>
    navigation.navigate(screen, { vehicleId: vehicle.id, ...params });

  return (
    <Column gap="md">
      <VehicleCard standing={standing} />
      <Row>
        <Button grow label={t('money.kind.fuel')} onPress={open('MoneyForm', { kind: 'fuel' })} />
        {earns(standing) && (
          <Button
            grow
            label={t('money.kind.hand_in')}
            onPress={open('MoneyForm', { kind: 'hand_in' })}
          />
        )}
      </Row>
      <Row>
        <Button grow variant="quiet" label={t('driving.reportFault')} onPress={open('FaultForm')} />
        <CallButton grow variant="quiet" icon={null} phone={phone} label={t('driving.callOwner')} />
      </Row>
      <DriverMoney record={standing} />
      <Card list>
        {turn && (
          <ListRow
            icon="id-card-outline"
            title={t('sharing.myLicence')}
            right={<LicencePill assignment={turn} />}
            onPress={() => navigation.navigate('Assignment', { id: turn.id })}
          />
        )}
        <ListRow
          icon="camera-outline"
          title={t('driving.sendPaper')}
          onPress={open('OfferedPaperForm')}
        />
      </Card>
      {reports.length > 0 && (
        <>
          <SectionTitle>{t('driving.myEntries')}</SectionTitle>
          <Card list>
            {reports.map((report) => (
              <ReportRow key={report.id} report={report} />
            ))}
          </Card>
        </>
      )}
    </Column>
  );
}
