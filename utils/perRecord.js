/**
 * Remembers `work(record, ...inputs)` for each record. An unchanged VehicleRecord keeps its
 * identity, so an edit works out one vehicle and not two hundred.
 */
export function perRecord(work) {
  const known = new WeakMap();
  return (record, ...inputs) => {
    const last = known.get(record);
    if (last?.inputs.every((input, at) => input === inputs[at])) return last.result;
    const result = work(record, ...inputs);
    known.set(record, { inputs, result });
    return result;
  };
}
