import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/dialogs';
import { useModalTurn } from '../../hooks/useModalTurn';
import { BottomModal } from './BottomModal';
import { Button } from './Button';
import { Input } from './Input';
import { Row } from './Row';
import { Text } from './Text';

function Dialog({ question }) {
  const { t } = useTranslation();
  const { title, message, label, hint, confirmLabel, cancelLabel, danger, wantsText } = question;
  const { onlyTells, third } = question;
  const [text, setText] = useState(question.initial ?? '');
  const [missing, setMissing] = useState(false);
  // The answer is given once the dialog has slid away, so that the next sheet can open on iOS.
  const [reply, setReply] = useState(null);
  const hasTurn = useModalTurn(true);
  const dismiss = () => setReply({ give: question.dismiss });

  function agree() {
    if (wantsText && question.required && !text.trim()) setMissing(true);
    else setReply({ give: () => question.answer(wantsText ? text.trim() : true) });
  }

  return (
    <BottomModal
      visible={hasTurn && !reply}
      title={title}
      onClose={text ? undefined : dismiss}
      onHidden={() => reply.give()}
      footer={
        <Row>
          {!onlyTells && (
            <Button
              grow
              variant="quiet"
              label={cancelLabel ?? t('common.cancel')}
              onPress={dismiss}
            />
          )}
          <Button
            grow
            variant={danger ? 'emergency' : 'accent'}
            label={confirmLabel ?? t('common.confirm')}
            onPress={agree}
          />
        </Row>
      }
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      {third && (
        <Button
          variant="link"
          label={third.label}
          onPress={() => setReply({ give: () => question.answer(third.answer) })}
        />
      )}
      {wantsText && (
        <Input
          multiline
          label={label ?? t('common.reason')}
          hint={hint}
          maxLength={question.maxLength ?? 500}
          value={text}
          onChangeText={setText}
          error={missing && !text.trim() ? t('common.answerNeeded') : undefined}
        />
      )}
    </BottomModal>
  );
}

/** Shows the open question: inside the topmost sheet or, with no `sheetId`, over the app. */
export function DialogHost({ sheetId }) {
  const question = useDialogs((state) => (state.sheets.at(-1) === sheetId ? state.question : null));
  return question ? <Dialog key={question.id} question={question} /> : null;
}
