export default {
  ResponderConsole: () => require('../../screens/responder/ResponderConsoleScreen'),
  ResponderJobs: () => require('../../screens/responder/ResponderJobsScreen'),
};
