/** For choosing the language of something that is sent to another person. */
export const LANGUAGE_CHOICES = [
  { value: 'en', label: 'English' },
  { value: 'sw', label: 'Kiswahili' },
];
