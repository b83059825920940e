import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../../store/connection';
import { navigationRef } from '../../../utils/links';
import { FireCall } from '../../emergencies/FireCall';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

/** The calls, which need no download, under `AskForHelp`, which may still be on its way. */
export function HelpOrCall({ AskForHelp }) {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const foreground = useConnection((connection) => connection.foreground);
  // Only a tap starts the countdown, and not a reloaded page.
  const [wasTapped] = useState(() => navigationRef.isReady());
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
      <AskForHelp wasTapped={wasTapped} online={online} foreground={foreground} />
      <Card>
        <Text>{t('emergencies.callHelp')}</Text>
        <FireCall />
      </Card>
    </>
  );
}
