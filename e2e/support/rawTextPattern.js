const fileEnding = '(?:csv|pdf|ics|zip|xlsx|json|png|jpg)\\b';

/** Matches what a missing translation leaves on screen: a key such as `papers.title`, or `{{x}}`. */
export const rawTextPattern = (texts) =>
  new RegExp(`(?<![\\w./@-])(?:${Object.keys(texts).join('|')})\\.(?!${fileEnding})[a-z][\\w.]*|\\{\\{\\w+`);
