import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePaperWords } from '../../../hooks/owner/usePaperWords';
import { Button } from '../../ui/Button';

export function RenewButton({ series: { latest } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePaperWords();
  return (
    <Button
      label={t('papers.renew')}
      aria-label={t('papers.renewNamed', { name: words.shortName(latest) })}
      onPress={() => navigation.navigate('DocumentForm', { renewId: latest.id })}
    />
  );
}
