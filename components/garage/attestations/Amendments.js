import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttestation } from '../../../hooks/garage/useAttestation';
import { CorrectionNote } from '../../attestations/CorrectionNote';
import { isProvider } from '../../jobs/parties';
import { Button } from '../../ui/Button';
import { AmendSheet } from './AmendSheet';

/** The corrections of a finished job's record, and the garage's way to make one. */
export function Amendments({ booking }) {
  const { t } = useTranslation();
  const { versions, amend } = useAttestation(booking.id);
  const [isOpen, setOpen] = useState(false);
  const latest = versions.at(-1);
  return (
    <>
      {versions.map(
        (after, index) =>
          after.action === 'amended' && (
            <CorrectionNote
              key={after.version}
              at={after.at}
              reason={after.reason}
              before={versions[index - 1]}
              after={after}
            />
          ),
      )}
      {latest && isProvider(booking) ? (
        <Button
          variant="link"
          icon="create-outline"
          label={t('attestations.amend.open')}
          onPress={() => setOpen(true)}
        />
      ) : null}
      {isOpen && <AmendSheet latest={latest} amend={amend} onClose={() => setOpen(false)} />}
    </>
  );
}
