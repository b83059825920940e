import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KEPT_CUSTOMERS, useCustomers } from '../../../hooks/garage/useCustomers';
import { useFormat } from '../../../hooks/useFormat';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { QueryList } from '../../ui/QueryList';
import { Text } from '../../ui/Text';

const FEW_PLATES = 3;

export function CustomerList({ search }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { query, items, isPartial } = useCustomers(search);

  function row({ id, name, phone, plates, lastJobAt }) {
    const title = name ?? format.phone(phone);
    const more = plates.length > FEW_PLATES ? ['…'] : [];
    return (
      <Card list>
        <ListRow
          title={title}
          subtitle={[...plates.slice(0, FEW_PLATES).map(format.plate), ...more].join(', ')}
          onPress={() => navigation.navigate('GarageCustomer', { id })}
          action={
            phone && (
              <CallButton iconOnly phone={phone} label={t('customers.call', { name: title })} />
            )
          }
        >
          <Text variant="caption">{t('customers.lastJob', { date: format.date(lastJobAt) })}</Text>
        </ListRow>
      </Card>
    );
  }

  const empty = search.trim()
    ? { icon: 'search-outline', title: t('customers.noMatch'), message: t('customers.noMatchHelp') }
    : { icon: 'people-outline', title: t('customers.none'), message: t('customers.noneHelp') };
  return (
    <QueryList
      query={query}
      items={items}
      renderItem={row}
      empty={empty}
      header={
        isPartial && (
          <Notice tone="warning" message={t('customers.partial', { most: KEPT_CUSTOMERS })} />
        )
      }
    />
  );
}
