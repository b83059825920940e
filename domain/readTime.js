const CLOCK = /^(\d{1,2})(?:[:. ]?(\d{2}))? ?(?:([ap])\.?m\.?)?$/i;

/** Reads `14:30`, `1430`, `14.30`, `9` or `2:30 pm` into `HH:mm`: `{ value }` or `{ problem }`. */
export function readTime(text) {
  const [, hours, minutes = '00', half] = CLOCK.exec(text.trim()) ?? [];
  const fitsClock = half ? hours >= 1 && hours <= 12 : hours < 24;
  if (!fitsClock || minutes > 59) return { problem: 'clock_unclear' };
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return { value: `${String(hour).padStart(2, '0')}:${minutes}` };
}
