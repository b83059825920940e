import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { API_URL } from '../../../constants/config';
import { confirm, toast } from '../../../context/dialogs';
import { vehicleLine } from '../../../domain/vehicleName.js';
import { useFormat } from '../../../hooks/useFormat';
import { shareText } from '../../../utils/shareText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';

/** One link. It can be shared once its page `isSeen`. */
export function LinkCard({ link, vehicle, isSeen, onSeen, onWithdraw }) {
  const { t } = useTranslation();
  const format = useFormat();
  const url = API_URL + link.url;

  async function see() {
    await Linking.openURL(url);
    onSeen();
  }

  async function share() {
    const how = await shareText(t('proofs.message', { vehicle: vehicleLine(vehicle), url }));
    if (how === 'copied') toast(t('proofs.copied'));
  }

  async function withdraw() {
    const question = { title: t('proofs.withdrawTitle'), message: t('proofs.withdrawHelp') };
    if (!(await confirm({ ...question, confirmLabel: t('proofs.withdraw'), danger: true }))) return;
    await onWithdraw();
    toast(t('proofs.withdrawn'));
  }

  return (
    <Card>
      <ListRow
        icon="shield-checkmark-outline"
        title={link.costs ? t('proofs.link.costs') : t('proofs.link.plain')}
        subtitle={t('proofs.until', { date: format.date(link.expiresAt) })}
      />
      {isSeen ? (
        <>
          <QrCode text={url} label={t('proofs.qr')} />
          <Button icon="share-outline" label={t('proofs.share')} onPress={share} />
        </>
      ) : (
        <Text>{t('proofs.seeFirst')}</Text>
      )}
      <Button variant={isSeen ? 'quiet' : 'accent'} label={t('proofs.see')} onPress={see} />
      <Button variant="danger" label={t('proofs.withdraw')} onPress={withdraw} />
    </Card>
  );
}
