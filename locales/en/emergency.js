export default {
  emergency: {
    callHelp: 'Call for help, and say where you are. A call needs no data.',
    police: 'Call the police: {{phone}}',
    fire: 'Fire and rescue: {{phone}}',
  },
};
