import { useTranslation } from 'react-i18next';
import { AccountActions } from '../../components/admin/desk/AccountActions';
import { ActCard } from '../../components/admin/desk/ActCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useAccount, useActs } from '../../hooks/admin/useDesk';
import { useFormat } from '../../hooks/useFormat';

function Facts({ account }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = Object.entries({
    phone: format.phone(account.phone),
    email: account.email,
    formerPhone: format.phone(account.formerPhone),
    createdAt: format.date(account.createdAt),
    lastUsedAt: format.date(account.lastUsedAt),
  });
  return (
    <Card>
      {facts.map(([name, value]) =>
        value ? <DetailRow key={name} label={t(`desk.facts.${name}`)} value={value} /> : null,
      )}
    </Card>
  );
}

export default function AdminAccountScreen({ route }) {
  const { t } = useTranslation();
  const query = useAccount(route.params.id);
  const acts = useActs(route.params.id);
  return (
    <Screen title={query.data?.displayName ?? t('common.account')}>
      <QueryState query={query}>
        {(account) => (
          <>
            <Facts account={account} />
            <AccountActions account={account} />
            <QueryState query={acts}>
              {() => acts.items.map((act) => <ActCard key={act.id} act={act} />)}
            </QueryState>
            {acts.hasNextPage ? (
              <Button variant="link" label={t('desk.earlier')} onPress={acts.loadMore} />
            ) : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
