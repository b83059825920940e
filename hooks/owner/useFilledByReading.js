import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { onlyPresetOf } from '../../domain/records/paperEdits.js';
import { isPersonal, kindOf } from '../../domain/records/paperPresets.js';
import { valuesOfReading } from '../../domain/records/readPapers.js';

// Picking the file and tapping the kind come before a reading, and are not typing.
const NOT_TYPED = ['files', 'type', 'preset', 'personal'];

/** Whether the reading is of the kind of paper that the form is about, if it says any. */
export const isOfKind = (reading, { type, preset }) =>
  !type ||
  (type === reading.type &&
    (!preset || !reading.preset || kindOf({ type, preset }) === kindOf(reading)));

function withReading(values, read, defaults) {
  const chosenPreset = values.preset !== defaults.preset && values.preset;
  const preset = chosenPreset || (read.preset ?? values.preset ?? onlyPresetOf(read.type));
  const kind = { type: read.type, preset };
  const isByChoice = values.type && values.personal !== isPersonal({ ...values, personal: null });
  return {
    ...values,
    // A renewal's start was only assumed, and the paper may be last year's.
    ...(values.issueDate > read.expiryDate && { issueDate: '' }),
    ...read,
    ...kind,
    renews: values.renews || read.renews,
    personal: isPersonal({ ...kind, personal: isByChoice ? values.personal : null }),
  };
}

/**
 * Puts a reading into a form in which nothing has been typed, and takes it out again if its file goes.
 * Gives whether the form now holds that reading. With `isFixed`, the vehicle stays as it is.
 */
export function useFilledByReading(form, reading, { defaults, records, isFixed }) {
  const [held, setHeld] = useState(null);
  const last = useRef(null);

  const follow = useEffectEvent(() => {
    const values = form.getValues();
    const { filled = defaults, before = values } = last.current ?? {};
    const ignored = last.current ? ['files'] : NOT_TYPED;
    const isTyped = Object.keys(defaults).some(
      (name) => !ignored.includes(name) && values[name] !== filled[name],
    );
    const fits = Boolean(reading?.type) && isOfKind(reading, before);
    if (isTyped || form.busy || (!fits && !last.current)) return;

    let next = { ...before, files: values.files };
    if (fits) {
      const read = valuesOfReading(reading, records, defaults.vehicleId);
      if (isFixed) Object.assign(read, { vehicleId: defaults.vehicleId, renews: false });
      next = withReading(next, read, defaults);
    }
    form.reset(next, { keepDefaultValues: true });
    last.current = fits ? { before, filled: next } : null;
    setHeld(fits ? reading : null);
  });
  useEffect(() => {
    follow();
  }, [reading]);

  return Boolean(reading) && held === reading;
}
