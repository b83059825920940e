import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Column';
import { Notice } from './Notice';

/** A form's main button, under the reason why its last try failed. */
export function SubmitButton({ form, label, ...rest }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {form.error ? <Notice tone="bad" message={form.error} /> : null}
      <Button label={label ?? t('common.save')} busy={form.busy} onPress={form.submit} {...rest} />
    </Column>
  );
}
