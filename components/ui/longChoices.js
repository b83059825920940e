const FEW = 6;

/** Props for a ChoiceField. Many options scroll on one line, with `first` moved into sight. */
export function longChoices(options, first) {
  if (options.length <= FEW) return { options };
  const isFirst = ({ value }) => Number(value === first);
  return { scroll: true, options: [...options].sort((a, b) => isFirst(b) - isFirst(a)) };
}
