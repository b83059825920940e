import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../context/dialogs';
import { openNewRole } from '../../hooks/account/useProfile';
import { useFormat } from '../../hooks/useFormat';
import { useAnswerInvitation } from '../../hooks/useInvitations';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { offerText } from './offerText';

export function InvitationCard({ invitation: { id, kind, params, expiresAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const answer = useAnswerInvitation();
  const offer = offerText({ kind, params }, t, format.language);

  async function accept() {
    await answer({ id, status: 'accepted' });
    toast(t(`invitations.accepted.${kind}`));
    navigation.popToTop();
    if (kind === 'mechanic') await openNewRole('mechanic');
  }

  async function decline() {
    const question = { title: t('invitations.declineTitle'), message: offer, danger: true };
    if (!(await confirm({ ...question, confirmLabel: t('common.decline') }))) return;
    await answer({ id, status: 'declined' });
  }

  return (
    <Card>
      <ListRow
        icon="mail-open-outline"
        tone="accent"
        title={offer}
        subtitle={t('invitations.openUntil', { date: format.date(expiresAt) })}
      />
      <Row>
        <Button grow variant="quiet" label={t('common.decline')} onPress={decline} />
        <Button grow label={t('common.accept')} onPress={accept} />
      </Row>
    </Card>
  );
}
