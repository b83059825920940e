import { FieldFrame } from './FieldFrame';
import { useField } from './Form';
import { SwitchRow } from './SwitchRow';

export function SwitchField({ name, ...rest }) {
  const { value, onChange, error } = useField(name);
  return (
    <FieldFrame error={error}>
      <SwitchRow value={value} onChange={onChange} {...rest} />
    </FieldFrame>
  );
}
