import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { colors } from '../../constants/theme';
import { fromLocalDate, toLocalDate } from '../../domain/dates.js';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';

// The pickers work in the phone's zone, so only their wall-clock parts are read.
const MODES = {
  date: { toPicker: toLocalDate, fromPicker: fromLocalDate },
  time: {
    toPicker: (time) => new Date(2001, 0, 15, ...time.split(':').map(Number)),
    fromPicker: (picked) => picked.toTimeString().slice(0, 5),
  },
};

/** Opens the platform's picker for a `YYYY-MM-DD` date or an `HH:mm` time. */
export function PickerButton({ mode, icon, label, value, min, max, onPick }) {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(value);
  const { toPicker, fromPicker } = MODES[mode];
  const options = {
    mode,
    minimumDate: min ? toPicker(min) : undefined,
    maximumDate: max ? toPicker(max) : undefined,
  };

  function show() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...options,
        value: toPicker(value),
        is24Hour: true,
        firstDayOfWeek: 1,
        onValueChange: (_event, picked) => onPick(fromPicker(picked)),
      });
    } else {
      setDraft(value);
      setOpen(true);
    }
  }

  function finish() {
    setOpen(false);
    onPick(draft);
  }

  return (
    <>
      <IconButton icon={icon} label={label} onPress={show} />
      {Platform.OS === 'ios' && (
        <Sheet
          visible={open}
          title={label}
          onClose={() => setOpen(false)}
          footer={<Button label={t('common.done')} onPress={finish} />}
        >
          <DateTimePicker
            {...options}
            value={toPicker(draft)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={`${i18n.language}-TZ`}
            themeVariant="light"
            accentColor={colors.accentText}
            onValueChange={(_event, picked) => setDraft(fromPicker(picked))}
          />
        </Sheet>
      )}
    </>
  );
}
