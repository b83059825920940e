import { useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';

const UNSEEN = { position: 'absolute', inset: 0, width: '100%', opacity: 0, pointerEvents: 'none' };

/** Opens the browser's own picker, from an unseen input under the button. */
export function PickerButton({ mode, icon, label, value, isSet, min, max, onPick }) {
  const input = useRef(null);

  function show() {
    // Left empty, the input also reports a choice of the day that it opens on.
    input.current.value = isSet ? value : '';
    input.current.showPicker();
  }

  return (
    <View>
      <input
        ref={input}
        aria-hidden
        tabIndex={-1}
        type={mode}
        min={min}
        max={max}
        style={UNSEEN}
        onInput={({ target }) => target.value && onPick(target.value)}
      />
      <IconButton icon={icon} label={label} onPress={show} />
    </View>
  );
}
