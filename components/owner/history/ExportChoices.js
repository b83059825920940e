import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CHOICES } from '../../../constants/languages';
import { may } from '../../../domain/records/access.js';
import { vehicleLine } from '../../../domain/vehicleName.js';
import { useHistoryExport } from '../../../hooks/owner/useHistoryExport';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { SwitchRow } from '../../ui/SwitchRow';

export function ExportChoices({ vehicle, access }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { online, hasUnsent, download } = useHistoryExport(vehicle);
  const [language, setLanguage] = useState(i18n.language);
  const [costs, setCosts] = useState(true);
  const words = (key) => t(`history.export.${key}`);
  return (
    <Screen title={words('title')} subtitle={vehicleLine(vehicle)}>
      {!online && <Notice tone="warning" icon="cloud-offline" message={words('offline')} />}
      {online && hasUnsent && <Notice tone="warning" message={words('unsent')} />}
      {may(access, 'dispose') && (
        <Card>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('proofs.title')}
            subtitle={t('proofs.hint')}
            onPress={() => navigation.navigate('BuyersPage', { vehicleId: vehicle.id })}
          />
        </Card>
      )}
      <SectionTitle>{words('language')}</SectionTitle>
      <ChipGroup
        label={words('language')}
        options={LANGUAGE_CHOICES}
        value={language}
        onChange={setLanguage}
      />
      <Card>
        <ListRow icon="document-text-outline" title={words('pdf')} subtitle={words('pdfHelp')} />
        <SwitchRow label={words('withCosts')} value={costs} onChange={setCosts} />
        <Button label={words('sharePdf')} onPress={() => download('pdf', { language, costs })} />
      </Card>
      <Card>
        <ListRow icon="grid-outline" title={words('csv')} subtitle={words('csvHelp')} />
        <Button
          variant="dark"
          label={words('shareCsv')}
          onPress={() => download('csv', { language })}
        />
      </Card>
      <Card>
        <ListRow
          icon="cloud-upload-outline"
          title={t('imports.history.title')}
          subtitle={t('imports.history.help')}
          onPress={() => navigation.replace('HistoryImport', { vehicleId: vehicle.id })}
        />
      </Card>
    </Screen>
  );
}
