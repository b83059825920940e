import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { concernOf } from '../../../domain/records/papers.js';
import { useVehicleStanding } from '../../../hooks/owner/usePapers';
import { paperIcon, usePaperWords } from '../../../hooks/owner/usePaperWords';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { SyncBanner } from '../sync/SyncBanner';
import { PaperRow } from './PaperRow';
import { UrgentPaperCard } from './UrgentPaperCard';

function MissingPapers({ missing, onAdd }) {
  const { t } = useTranslation();
  const words = usePaperWords();
  if (missing.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('papers.missing')}</SectionTitle>
      <Card list>
        {missing.map(({ type, preset }) => (
          <ListRow
            key={preset ?? type}
            icon={paperIcon({ type })}
            tone="neutral"
            title={words.name({ type, preset })}
            label={t('papers.addNamed', { name: words.name({ type, preset }) })}
            right={<Icon name="add-circle-outline" size={24} color="accentText" />}
            onPress={() => onAdd({ type, ...(preset && { preset }) })}
          />
        ))}
      </Card>
    </>
  );
}

export function DocumentsTab({ vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useVehicleStanding(vehicleId);
  if (!standing) return null;

  const { series, alerts, missing, access } = standing;
  const mayAdd = may(access, 'create', 'documents');
  const settled = series.filter((one) => concernOf(one) === 'current');
  const add = (kind) => navigation.navigate('DocumentForm', { vehicleId, ...kind });

  return (
    <ScrollBody>
      <SyncBanner />
      {series.length === 0 && (
        <EmptyState
          icon="documents-outline"
          title={t('papers.none')}
          message={mayAdd ? t('papers.noneHelp') : t('papers.noneShared')}
        />
      )}
      {alerts.map((one) => (
        <UrgentPaperCard key={one.id} standing={standing} series={one} />
      ))}
      {settled.length > 0 && (
        <Card list>
          {settled.map((one) => (
            <PaperRow key={one.id} standing={standing} series={one} />
          ))}
        </Card>
      )}
      {mayAdd && <Button icon="camera-outline" label={t('papers.add')} onPress={() => add()} />}
      <MissingPapers missing={missing} onAdd={add} />
    </ScrollBody>
  );
}
