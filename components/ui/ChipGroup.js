import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export function ChipGroup({ options, value, onChange, label, multiple, clearable, scroll }) {
  const chosen = multiple ? (value ?? []) : [value];

  function choose(choice) {
    const again = chosen.includes(choice);
    if (multiple) onChange(again ? chosen.filter((item) => item !== choice) : [...chosen, choice]);
    else onChange(again && clearable ? null : choice);
  }

  return (
    <ChipRow scroll={scroll} role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={chosen.includes(option.value)}
          onPress={() => choose(option.value)}
        />
      ))}
    </ChipRow>
  );
}
