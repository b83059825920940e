import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DUE_BACK_DAYS } from '../../../domain/customers.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { SendTextSheet } from '../../invitations/SendTextSheet';
import { Button } from '../../ui/Button';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { QueryList } from '../../ui/QueryList';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function DueBackList({ query, garage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const [message, setMessage] = useState({ visible: false });

  function card({ customerId, name, phone, plate, dueBackOn, booksInApp }) {
    const context = dueBackOn < today ? 'past' : undefined;
    const date = format.date(dueBackOn);
    const words = { context, date, plate: format.plate(plate), garage: garage.businessName };
    const write = () =>
      setMessage({ visible: true, phone, text: t('customers.due.message', words) });
    return (
      <Card>
        <ListRow
          title={name ?? format.phone(phone)}
          subtitle={words.plate}
          onPress={() => navigation.navigate('GarageCustomer', { id: customerId })}
        />
        <Row>
          <Pill tone={context ? 'warning' : 'neutral'} label={t('customers.due.on', words)} />
        </Row>
        {phone ? (
          <Row>
            <CallButton grow phone={phone} />
            <Button grow icon="chatbox-outline" label={t('customers.due.write')} onPress={write} />
          </Row>
        ) : (
          <Text variant="caption">
            {booksInApp ? t('customers.booksInApp') : t('customers.noPhone')}
          </Text>
        )}
      </Card>
    );
  }

  const help = t('customers.due.noneHelp', { days: DUE_BACK_DAYS.before });
  return (
    <>
      <QueryList
        query={query}
        renderItem={card}
        empty={{ icon: 'calendar-outline', title: t('customers.due.none'), message: help }}
      />
      {message.phone && (
        <SendTextSheet
          visible={message.visible}
          onClose={() => setMessage({ ...message, visible: false })}
          title={t('customers.due.write')}
          subtitle={t('customers.due.writeHelp', { phone: format.phone(message.phone) })}
          to={message}
          text={message.text}
        />
      )}
    </>
  );
}
