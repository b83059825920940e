import { useTranslation } from 'react-i18next';
import { ContactBox } from '../../components/admin/desk/ContactBox';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { QueryState } from '../../components/ui/QueryState';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { toast } from '../../context/dialogs';
import { useDeskAct, useStatus } from '../../hooks/admin/useDesk';
import { useFormat } from '../../hooks/useFormat';

const TONES = { ok: 'good', failing: 'bad', untried: 'neutral' };
const gigabytes = (bytes) => (bytes / 1e9).toFixed(1);

function Part({ name, state, note, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row between wrap>
        <Text variant="heading">{t(`desk.status.${name}`)}</Text>
        <Pill tone={TONES[state] ?? 'warning'} label={t(`desk.state.${state}`)} />
      </Row>
      {note ? <Text>{note}</Text> : null}
      {children}
    </Card>
  );
}

function Channel({ name, channel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, problem, lastTryAt } = channel;
  if (state === 'off') return <Part name={name} state={state} note={t('desk.status.offHelp')} />;
  return (
    <Part name={name} state={state} note={problem}>
      {['sent', 'failed', 'waiting'].map((count) => (
        <DetailRow key={count} label={t(`desk.status.${count}`)} value={String(channel[count])} />
      ))}
      {lastTryAt ? (
        <DetailRow label={t('desk.status.lastTry')} value={format.dateTime(lastTryAt)} />
      ) : null}
    </Part>
  );
}

function TestSend() {
  const { t } = useTranslation();
  const act = useDeskAct();
  async function send(contact) {
    const { outcome, detail } = await act('test-message', contact);
    const message = t(`desk.test.${outcome}`);
    if (outcome === 'sent') toast(message);
    else toast(message, { tone: 'bad', title: detail });
  }
  return <ContactBox title={t('desk.test.title')} action={t('desk.test.send')} onSubmit={send} />;
}

export default function AdminStatusScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useStatus();
  const room = (disk) => ({ free: gigabytes(disk.freeBytes), total: gigabytes(disk.totalBytes) });
  return (
    <Screen title={t('deskTabs.status')}>
      <QueryState query={query}>
        {({ ready, sms, email, work, disk, backup }) => (
          <>
            {ready ? null : <Notice tone="bad" message={t('desk.status.notReady')} />}
            <Channel name="sms" channel={sms} />
            <Channel name="email" channel={email} />
            <Part name="work" state={work.state} note={work.failing.join(', ')} />
            <Part name="disk" state={disk.state} note={t('desk.status.room', room(disk))} />
            <Part name="backup" state={backup.state} note={format.dateTime(backup.at)} />
            <TestSend />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
