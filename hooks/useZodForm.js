import { useRef, useState } from 'react';
import { get, set, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm } from '../context/dialogs';
import { errorText } from '../utils/i18n';
import { useLeaveGuard } from './useLeaveGuard';

function resolveWith(schema) {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = {};
    for (const { path, code, message, params, minimum, maximum } of result.error.issues) {
      const name = path.join('.') || 'wholeForm';
      const error = { type: code, message, params: { min: minimum, max: maximum, ...params } };
      if (!get(errors, name)) set(errors, name, error);
    }
    return { values: {}, errors };
  };
}

/** react-hook-form's methods, plus `submit`, `busy`, `error`, `confirmDiscard` and `allowLeave`. */
export function useZodForm({ schema, defaults, onSubmit, guard = true }) {
  // react-hook-form changes its errors in place, which the React Compiler would not notice.
  'use no memo';
  const { t } = useTranslation();
  const form = useForm({ defaultValues: defaults, resolver: resolveWith(schema) });
  const { isDirty, errors } = useFormState({ control: form.control });
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  const [lastAttempt, setLastAttempt] = useState(null);
  const sending = useRef(false);
  const awaited = useRef(null);
  const settled = useRef(null);

  const snapshot = () => JSON.stringify(form.getValues());
  const hasChanges = () => isDirty && !sending.current && snapshot() !== settled.current;

  function allowLeave() {
    settled.current = snapshot();
  }

  async function confirmDiscard() {
    if (!hasChanges()) return true;
    return confirm({
      title: t('common.discardTitle'),
      message: t('common.discardHelp'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });
  }

  useLeaveGuard({ shouldAsk: () => guard && hasChanges(), ask: confirmDiscard });

  async function send(values) {
    try {
      if ((await onSubmit(values, form)) !== false) allowLeave();
    } catch (error) {
      if (!error?.reason) console.error(error);
      for (const [name, message] of Object.entries(error?.fields ?? {})) {
        form.setError(
          name,
          { type: 'server', message, params: error.params },
          { shouldFocus: true },
        );
      }
      setFailure(error);
    }
  }

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setFailure(null);
    await awaited.current;
    await form
      .handleSubmit(send)()
      .finally(() => {
        sending.current = false;
        setBusy(false);
        setLastAttempt({});
      });
  }

  /** A submit waits for a value that is still being made, such as a photo being shrunk. */
  function waitFor(work) {
    awaited.current = Promise.allSettled([awaited.current, work]);
    return work;
  }

  function describeProblem() {
    const codes = Object.values(failure?.fields ?? {});
    const saidBesideField = codes.includes(failure?.reason);
    if (failure && !saidBesideField) return errorText(failure);
    if (errors.wholeForm) return errorText(errors.wholeForm.message, 'invalid');
    return Object.keys(errors).length > 0 ? t('common.checkForm') : null;
  }

  return {
    ...form,
    submit,
    waitFor,
    busy,
    lastAttempt,
    error: describeProblem(),
    confirmDiscard,
    allowLeave,
  };
}
