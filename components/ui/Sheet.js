import { useEffect, useId, useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { ModalParent, useModalTurn } from '../../hooks/useModalTurn';
import { BottomModal } from './BottomModal';
import { DialogHost } from './DialogHost';

/** iOS shows a second modal only from inside the first, so an open sheet hosts the dialogs. */
export function Sheet({ visible, onClose, form, ...rest }) {
  const id = useId();
  const [onScreen, setOnScreen] = useState(false);
  const hasTurn = useModalTurn(Boolean(visible) || onScreen);
  const isShown = visible && hasTurn;
  if (isShown && !onScreen) setOnScreen(true);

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
    <ModalParent value={id}>
      <BottomModal
        visible={isShown}
        onClose={form ? closeForm : onClose}
        onHidden={() => setOnScreen(false)}
        overlay={isShown ? <DialogHost sheetId={id} /> : null}
        {...rest}
      />
    </ModalParent>
  );
}
