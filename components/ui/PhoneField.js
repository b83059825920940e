import MaskInput from 'react-native-mask-input';
import { formatPhone } from '../../domain/contact.js';
import { phoneMask } from './masks.js';
import { TextField } from './TextField';

export function PhoneField(props) {
  return (
    <TextField
      as={MaskInput}
      mask={phoneMask}
      display={formatPhone}
      keypad="phone"
      placeholder="0754 123 456"
      {...props}
    />
  );
}
