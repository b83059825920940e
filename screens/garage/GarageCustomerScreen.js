import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { confirm, toast } from '../../context/dialogs';
import { serviceLabel } from '../../domain/garages/services.js';
import { useCustomer, useCustomerJobs, useEraseCustomer } from '../../hooks/garage/useCustomers';
import { useFormat } from '../../hooks/useFormat';

export default function GarageCustomerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const customer = useCustomer(id).data;
  const jobs = useCustomerJobs(id);
  const erase = useEraseCustomer(id);
  const name = customer && (customer.name ?? format.phone(customer.phone));

  async function askToErase() {
    const agreed = await confirm({
      title: t('customers.erase.title', { name }),
      message: t('customers.erase.help'),
      confirmLabel: t('customers.erase.confirm'),
      danger: true,
    });
    if (!agreed) return;
    await erase();
    navigation.goBack();
    toast(t('customers.erase.done'));
  }

  const row = (job) => (
    <Card list>
      <ListRow
        title={serviceLabel(job.serviceName, t)}
        subtitle={[
          `${format.plate(job.plate)} · ${format.date(job.createdAt)}`,
          job.balanceTzs > 0 && t('bills.left', { amount: format.money(job.balanceTzs) }),
        ]
          .filter(Boolean)
          .join('\n')}
        right={
          job.costTzs === null ? t(`bookings.status.${job.status}`) : format.money(job.costTzs)
        }
        onPress={() => navigation.navigate('GarageBooking', { id: job.id })}
      />
    </Card>
  );

  return (
    <Screen
      scroll={false}
      title={name ?? t('customers.one')}
      subtitle={customer?.name && format.phone(customer.phone)}
    >
      <QueryList
        query={jobs}
        renderItem={row}
        header={
          customer?.booksInApp ? (
            <Text color="secondary">{t('customers.booksInApp')}</Text>
          ) : (
            <CallButton variant="dark" phone={customer?.phone} />
          )
        }
        footer={
          customer && (
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('customers.erase.button')}
              onPress={askToErase}
            />
          )
        }
      />
    </Screen>
  );
}
