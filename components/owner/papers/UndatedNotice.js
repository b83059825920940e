import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { may } from '../../../domain/records/access.js';
import { Notice } from '../../ui/Notice';

/** Asks the owner for the expiry date that a paper was saved without. */
export function UndatedNotice({ paper, access }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addDate = {
    label: t('papers.addDate'),
    onPress: () => navigation.navigate('DocumentForm', { documentId: paper.id }),
  };
  return (
    <Notice
      tone="warning"
      message={t('papers.undatedHelp')}
      action={may(access, 'keep') && addDate}
    />
  );
}
