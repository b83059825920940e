import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TermsForm } from '../../components/money/TermsForm';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { may } from '../../domain/records/access.js';
import { useTurn } from '../../hooks/money/useTurn';
import { useEntry } from '../../hooks/useDriving';

/** Takes a `resource`, `rates` or `excused-days`, with an entry's `id` or a new one's `assignmentId`. */
export default function TermsScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const resource = params.resource === 'excused-days' ? params.resource : 'rates';
  const { entry } = useEntry(resource, params.id);
  const { record, turn } = useTurn(entry?.assignmentId ?? params.assignmentId);
  // Once open, the form stays, so that a deletion on another phone cannot take what was typed.
  const [opened, setOpened] = useState(null);
  if (!opened && turn && may(record.access, 'keep')) setOpened({ record, turn, resource, entry });
  return opened ? <TermsForm {...opened} /> : <RecordNotHere title={t('money.form.gone')} />;
}
