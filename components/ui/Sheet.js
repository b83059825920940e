import { useEffect, useId, useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { BottomModal } from './BottomModal';
import { DialogHost } from './DialogHost';

/** iOS shows a second modal only from inside the first, so an open sheet hosts the dialogs. */
export function Sheet({ visible, onClose, form, ...rest }) {
  const id = useId();
  const [onScreen, setOnScreen] = useState(Boolean(visible));
  if (visible && !onScreen) setOnScreen(true);

  useEffect(() => {
    if (!onScreen) return undefined;
    useDialogs.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () =>
      useDialogs.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== id) }));
  }, [id, onScreen]);

  async function closeForm() {
    if (!(await form.confirmDiscard())) return;
    form.reset();
    onClose();
  }

  return (
    <BottomModal
      visible={visible}
      onClose={form ? closeForm : onClose}
      onHidden={() => setOnScreen(false)}
      overlay={visible ? <DialogHost sheetId={id} /> : null}
      {...rest}
    />
  );
}
