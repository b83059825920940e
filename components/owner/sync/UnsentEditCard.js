import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { errorText } from '../../../utils/i18n';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Notice } from '../../ui/Notice';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { EditedFields } from './EditedFields';
import { entryName } from './entryName';
import { RefusalActions } from './RefusalActions';
import { SyncStatePill } from './SyncStatePill';

function reasonText(refusal) {
  const codes = new Set(Object.values(refusal.fields ?? {}));
  return codes.size > 0 ? [...codes].map((code) => errorText(code)).join(' ') : errorText(refusal);
}

export function UnsentEditCard({ edit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { resource, action, about, state, madeAt } = edit;
  const name = entryName(about, t);

  return (
    <Card>
      <Row between wrap>
        <Plate plate={about.plate} />
        <SyncStatePill state={state} />
      </Row>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {t(`sync.edit.${resource}.${action}`)}
        </Text>
        {name ? <Text>{name}</Text> : null}
        <Text variant="caption">{format.dateTime(madeAt)}</Text>
      </Column>
      {state === 'waiting' && <Text color="secondary">{t('sync.waitingHelp')}</Text>}
      {state === 'refused' && <Notice tone="bad" message={reasonText(edit.refusal)} />}
      {edit.refusal && (
        <>
          <EditedFields fields={edit.fields} />
          <RefusalActions edit={edit} />
        </>
      )}
    </Card>
  );
}
