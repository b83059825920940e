import { useEffect, useId, useState } from 'react';
import { useDialogs } from '../../context/dialogs';
import { ModalParent, useModalTurn } from '../../hooks/useModalTurn';
import { BottomModal } from './BottomModal';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** iOS shows a second modal only from inside the first, so an open sheet hosts dialogs and toasts. */
export function Sheet({ visible, onClose, onHidden, form, ...rest }) {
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

  function finishHiding() {
    setOnScreen(false);
    onHidden?.();
  }

  const hosts = (
    <>
      <DialogHost sheetId={id} />
      <ToastHost />
    </>
  );
  return (
    <ModalParent value={id}>
      <BottomModal
        visible={isShown}
        onClose={form ? closeForm : onClose}
        onHidden={finishHiding}
        overlay={isShown ? hosts : null}
        {...rest}
      />
    </ModalParent>
  );
}
