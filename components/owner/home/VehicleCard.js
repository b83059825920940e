import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../../constants/theme';
import { earns } from '../../../domain/money/handIns.js';
import { may } from '../../../domain/records/access.js';
import { currentOdometerKm } from '../../../domain/records/odometer.js';
import { isInForce } from '../../../domain/records/papers.js';
import { bodyOf } from '../../../domain/vehicleBody.js';
import { vehicleName } from '../../../domain/vehicleName.js';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { useFormat } from '../../../hooks/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Pill } from '../../ui/Pill';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { SyncBadge } from '../sync/SyncBadge';
import { BodyIcon } from '../vehicles/BodyIcon';

// A missing date is asked for even beside a more urgent matter.
const concernsOf = (alert) =>
  alert.undated.length > 0 && alert.concern !== 'undated'
    ? [alert, { ...alert, concern: 'undated' }]
    : [alert];

function Glance({ standing: { series, alerts, missing, access } }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  const names = missing.map(words.shortName).join(', ');
  return (
    <Row wrap gap="xs">
      {alerts.flatMap(concernsOf).map((alert) => (
        <Pill key={`${alert.id} ${alert.concern}`} {...words.alert(alert)} />
      ))}
      {series.some(isInForce) && alerts.length === 0 && (
        <Pill tone="good" label={t('papers.glance.current')} />
      )}
      {missing.length > 0 && <Pill icon="add" label={t('papers.glance.missing', { names })} />}
      {!may(access, 'dispose') && <Pill icon="people-outline" label={t('vehicles.shared')} />}
    </Row>
  );
}

export function VehicleCard({ standing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { vehicle, access } = standing;
  const open = (screen) => () => navigation.navigate(screen, { vehicleId: vehicle.id });

  return (
    <Card role="group" aria-label={format.plate(vehicle.plate)}>
      <Touchable onPress={open('VehicleDetail')} style={styles.summary}>
        <Row align="flex-start">
          {bodyOf(vehicle) !== 'car' && <BodyIcon vehicle={vehicle} />}
          <View style={styles.names}>
            <Text variant="heading" numberOfLines={2}>
              {vehicleName(vehicle)}
            </Text>
            <Text variant="caption">{format.km(currentOdometerKm(standing)) || vehicle.year}</Text>
            <SyncBadge recordId={vehicle.id} />
          </View>
          <Plate plate={vehicle.plate} />
        </Row>
        <Glance standing={standing} />
      </Touchable>
      <Row style={styles.rule}>
        <View style={styles.names}>
          <Divider dashed />
        </View>
        <Button
          variant="link"
          icon="add"
          label={earns(standing) ? t('money.addEarning') : t('money.add')}
          style={styles.add}
          onPress={open('MoneyForm')}
        />
      </Row>
      <Row>
        <Button
          grow
          variant="dark"
          icon="id-card-outline"
          label={t('papers.show')}
          onPress={open('ShowPapers')}
        />
        {may(access, 'keep') && (
          <Button
            grow
            variant="quiet"
            label={t('home.bookService')}
            onPress={open('GarageSearch')}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touch, gap: space.sm },
  // The button shares the rule's line, so that the card stays as short as it can.
  rule: { marginVertical: -space.md },
  add: { flexShrink: 1, paddingHorizontal: 0 },
  names: { flex: 1, gap: 2 },
});
