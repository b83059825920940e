import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { showError } from '../../../context/dialogs';
import { useFleetExport } from '../../../hooks/owner/useFleetExport';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

// Narrower than this, the Swahili buttons squeeze the title.
const BUTTONS_WIDTH = 1100;

function ActionSheet({ actions }) {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(null);
  const [chosen, setChosen] = useState(null);

  // iOS opens no print or share dialog while a sheet is closing.
  function runChosen() {
    setChosen(null);
    Promise.resolve(chosen?.onPress()).catch(showError);
  }
  function choose(action) {
    setChosen(action);
    setVisible(false);
  }

  return (
    <>
      <IconButton
        filled
        icon="ellipsis-horizontal"
        label={t('fleet.more')}
        onPress={() => setVisible(true)}
      />
      {visible !== null && (
        <Sheet
          title={t('fleet.title')}
          visible={visible}
          onClose={() => setVisible(false)}
          onHidden={runChosen}
        >
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              onPress={() => choose(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Buttons on a laptop, and a sheet on a phone. `ownerId` is given for a fleet that the user manages. */
export function FleetActions({ rows, ownerId, wide, onPrint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const download = useFleetExport(rows, ownerId);
  const open = (screen) => () => navigation.navigate(screen, ownerId ? { ownerId } : {});
  const hasRows = rows.length > 0;
  const actions = [
    { icon: 'add', label: t('vehicles.add'), onPress: open('VehicleForm') },
    { icon: 'cloud-upload-outline', label: t('fleet.import'), onPress: open('FleetImport') },
    hasRows && { icon: 'cash-outline', label: t('money.title'), onPress: open('FleetMoney') },
    hasRows && { icon: 'download-outline', label: t('fleet.excel'), onPress: download },
    hasRows && { icon: 'print-outline', label: t('fleet.print'), onPress: onPrint },
    { icon: 'people-outline', label: t('managers.title'), onPress: open('Managers') },
    !ownerId && {
      icon: 'time-outline',
      label: t('managers.changes'),
      onPress: open('RecentChanges'),
    },
  ].filter(Boolean);

  if (!wide || width < BUTTONS_WIDTH) return <ActionSheet actions={actions} />;
  return (
    <Row>
      {actions.map(({ label, onPress }) => (
        <Button key={label} variant="onDark" label={label} onPress={onPress} />
      ))}
    </Row>
  );
}
