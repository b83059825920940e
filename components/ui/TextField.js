import { useState } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { useField } from './Form';
import { Input } from './Input';

const MOST_SUGGESTIONS = 12;

function Suggestions({ suggestions, text, onPick }) {
  const wanted = text.trim().toLowerCase();
  if (suggestions.some((suggestion) => suggestion.toLowerCase() === wanted)) return null;
  const matches = suggestions.filter((suggestion) => suggestion.toLowerCase().includes(wanted));
  if (matches.length === 0) return null;
  return (
    <ChipRow scroll>
      {matches.slice(0, MOST_SUGGESTIONS).map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onPick(suggestion)} />
      ))}
    </ChipRow>
  );
}

/** The form holds the text as typed. `display` words a value that came from elsewhere. */
export function TextField({ name, display = String, suggestions, submitOnEnter, ...rest }) {
  const { value, onChange, onBlur, attach, error, submit } = useField(name);
  const [typed, setTyped] = useState('');
  const given = value ?? '';
  const text = given === typed || given === '' ? given : display(given);

  function type(next) {
    setTyped(next);
    onChange(next);
  }

  return (
    <Input
      ref={attach}
      value={text}
      onChangeText={type}
      onBlur={onBlur}
      onSubmitEditing={submitOnEnter ? () => submit() : undefined}
      error={error}
      below={suggestions && <Suggestions suggestions={suggestions} text={text} onPick={type} />}
      {...rest}
    />
  );
}
