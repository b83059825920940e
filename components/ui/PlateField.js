import MaskInput from 'react-native-mask-input';
import { plateMask } from './masks.js';
import { TextField } from './TextField';

function PlateInput({ onChangeText, ...rest }) {
  return (
    <MaskInput
      mask={plateMask}
      onChangeText={(text) => onChangeText(text.toUpperCase())}
      {...rest}
    />
  );
}

export function PlateField(props) {
  return (
    <TextField
      as={PlateInput}
      placeholder="T 123 ABC"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
