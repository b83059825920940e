export default {
  emergency: {
    callHelp: 'Piga simu kuomba msaada, na ueleze ulipo. Simu haihitaji bando.',
    police: 'Piga polisi: {{phone}}',
    fire: 'Zimamoto na uokoaji: {{phone}}',
  },
};
