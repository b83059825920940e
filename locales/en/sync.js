export default {
  errors: {
    signed_out: 'You are signed out. Sign in again to continue.',
    server_unavailable: 'The server is not answering. Try again in a moment.',
    file_lost: 'The file is no longer on this device. Add it again.',
    storage_full: 'Not saved: this device has no space left. Free some space and try again.',
  },
};
