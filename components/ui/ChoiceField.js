import { ChipGroup } from './ChipGroup';
import { FieldFrame } from './FieldFrame';
import { useField } from './Form';

export function ChoiceField({ name, label, hint, onChange, ...rest }) {
  const field = useField(name);

  function choose(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={field.error}>
      <ChipGroup label={label} value={field.value} onChange={choose} {...rest} />
    </FieldFrame>
  );
}
