import { View } from 'react-native';
import { device } from '../device';

export default function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export const DateTimePickerAndroid = {
  open(options) {
    device.dateDialog = options;
  },
  async dismiss() {
    device.dateDialog = null;
  },
};
