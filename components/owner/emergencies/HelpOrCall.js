import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../../store/connection';
import { navigationRef } from '../../../utils/links';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const FIRE_AND_RESCUE = '114';

/** The calls, which need no download, under `AskForHelp`, which may still be on its way. */
export function HelpOrCall({ AskForHelp }) {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  // Only a tap starts the countdown: not a reloaded page, nor the network coming back.
  const [startsAtOnce] = useState(() => online && navigationRef.isReady());
  return (
    <>
      {!online && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.offlineTitle')}
          message={t('emergencies.needsConnection')}
        />
      )}
      <AskForHelp startsAtOnce={startsAtOnce} online={online} />
      <Card>
        <Text>{t('emergencies.callHelp')}</Text>
        <CallButton
          phone={FIRE_AND_RESCUE}
          label={t('emergencies.fire', { phone: FIRE_AND_RESCUE })}
        />
      </Card>
    </>
  );
}
