import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { API_URL } from '../../../constants/config';
import { LANGUAGE_CHOICES } from '../../../constants/languages';
import { toast } from '../../../context/dialogs';
import { formatBillNumber } from '../../../domain/bills/bill.js';
import { messageLinks } from '../../../domain/invitations.js';
import { billFilesOf } from '../../../hooks/garage/useBills';
import { useFormat } from '../../../hooks/useFormat';
import { shareText } from '../../../utils/shareText';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

/** Everything leaves from the garage's own phone: the server texts nobody who has no account. */
function ShareSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [language, setLanguage] = useState(format.language);
  const { provider, owner, plate, pageUrl, billUrl, billNumber } = booking;
  const link = `${API_URL}${pageUrl}?language=${language}`;
  const message = `${provider.businessName}, ${format.plate(plate)}: ${link}`;
  const files = billFilesOf(booking, language);

  async function share(text) {
    if ((await shareText(text)) === 'copied') toast(t('bills.share.copied'));
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={billUrl ? t('bills.share.bill') : t('bills.share.job')}
      subtitle={t('bills.share.help')}
    >
      <ChipGroup
        label={t('bills.share.language')}
        options={LANGUAGE_CHOICES}
        value={language}
        onChange={setLanguage}
      />
      <Button icon="share-outline" label={t('bills.share.link')} onPress={() => share(message)} />
      {owner.phone ? (
        <Row>
          {Object.entries(messageLinks(owner, message)).map(([way, url]) => (
            <Button
              grow
              key={way}
              variant="quiet"
              label={t(`bills.share.${way}`)}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </Row>
      ) : null}
      {billUrl ? (
        <>
          <Button
            variant="quiet"
            label={t('bills.share.text')}
            onPress={async () => share(`${await files.text()}\n${link}`)}
          />
          <Button
            variant="quiet"
            icon="download-outline"
            label={t('bills.share.pdf')}
            onPress={() =>
              files.offerPdf(t('bills.title', { number: formatBillNumber(billNumber) }))
            }
          />
          <Button
            variant="quiet"
            icon="print-outline"
            label={t('bills.share.print')}
            onPress={() => Linking.openURL(link)}
          />
        </>
      ) : null}
    </Sheet>
  );
}

export function ShareJob({ booking }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon="share-outline"
        label={booking.billUrl ? t('bills.share.bill') : t('bills.share.job')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareSheet booking={booking} onClose={() => setOpen(false)} />}
    </>
  );
}
