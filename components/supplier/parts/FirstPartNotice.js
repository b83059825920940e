import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePartSearch } from '../../../hooks/owner/useParts';
import { Notice } from '../../ui/Notice';

/** No order can come to a supplier that lists nothing. */
export function FirstPartNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstPage } = usePartSearch('', { as: 'supplier' }, { refreshOn: ['part.updated'] });
  if (firstPage?.items.length !== 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('parts.mine.none')}
      message={t('parts.mine.noneHelp')}
      action={{ label: t('parts.mine.add'), onPress: () => navigation.navigate('PartForm') }}
    />
  );
}
