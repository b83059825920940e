/** Keeps the codes that the server prints, until `stop()`. `last(contact)` is the newest one. */
export function catchPrintedCodes(output = console) {
  const print = output.log;
  const codes = new Map();
  output.log = (line, ...rest) => {
    const [, contact, code] = /^Sign-in code for (\S+): (\d{6})$/.exec(line) ?? [];
    if (code) codes.set(contact, code);
    else print(line, ...rest);
  };
  return { last: (contact) => codes.get(contact), stop: () => void (output.log = print) };
}

export const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
