import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from '../../context/dialogs';
import { Button } from './Button';
import { IconButton } from './IconButton';

export function CallButton({ phone, label, iconOnly, variant = 'quiet', ...rest }) {
  const { t } = useTranslation();
  if (!phone) return null;

  function call() {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      toast(t('common.cannotCall', { phone }), { tone: 'bad' }),
    );
  }
  const shared = { icon: 'call-outline', label: label ?? t('common.call'), onPress: call, ...rest };
  return iconOnly ? <IconButton {...shared} /> : <Button variant={variant} {...shared} />;
}
