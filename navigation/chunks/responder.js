export default {
  ResponderConsole: () => require('../../screens/responder/ResponderConsoleScreen'),
  ResponderEmergencies: () => require('../../screens/responder/ResponderEmergenciesScreen'),
};
