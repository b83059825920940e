import { createContext, useContext } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/i18n';
import { Column } from './Column';

const CurrentForm = createContext(null);

export function Form({ form, children }) {
  return (
    <CurrentForm value={form}>
      <Column>{children}</Column>
    </CurrentForm>
  );
}

/** Something new after each submit of the enclosing Form, and nothing before the first. */
export const useLastAttempt = () => useContext(CurrentForm)?.lastAttempt;

/** Binds a control to the enclosing Form's value of that name. */
export function useField(name) {
  // Errors are translated again when the language changes.
  useTranslation();
  const form = useContext(CurrentForm);
  const { field, fieldState } = useController({ name, control: form.control });
  const problem = fieldState.error;
  return {
    form,
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    attach: field.ref,
    error: problem && errorText({ reason: problem.message, params: problem.params }, 'invalid'),
    submit: form.submit,
    waitFor: form.waitFor,
  };
}
