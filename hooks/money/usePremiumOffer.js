import { useTranslation } from 'react-i18next';
import { toast } from '../../context/dialogs';
import { navigationRef } from '../../utils/links';
import { useFormat } from '../useFormat';

/** Offers the premium that was read on a new paper. Drivers see papers, so it is not stored on one. */
export function usePremiumOffer() {
  const { t } = useTranslation();
  const format = useFormat();
  return (params) =>
    toast(t('money.paper.premium', { amount: format.money(params.amountTzs) }), {
      action: {
        label: t('money.paper.offer'),
        onPress: () => navigationRef.navigate('MoneyForm', params),
      },
    });
}
