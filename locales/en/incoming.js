export default {
  incoming: {
    signIn: 'Sign in, and your paper will open.',
    opening: 'Opening {{count}} files…',
    formIsBack: 'The app had to restart. Your form is as you left it. Add the photo or PDF again.',
  },
  errors: {
    share_failed: 'What you shared did not arrive. Share it again, or add it from here.',
    file_unreadable: 'This file could not be opened.',
    more_left_out: 'Other files left out: {{more}}.',
    too_many_files: 'Add at most {{max}} files.',
    one_file_only: 'Add one file only.',
    picker_stuck: 'The app is restarting to open the camera and gallery.',
  },
};
