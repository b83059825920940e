import { NumberField } from './NumberField';

export function MoneyField(props) {
  return <NumberField prefix="TSh" {...props} />;
}
