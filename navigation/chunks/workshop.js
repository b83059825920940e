export default {
  CompletionForm: () => require('../../screens/garage/CompletionFormScreen'),
  GarageBays: () => require('../../screens/garage/GarageBaysScreen'),
  GarageDashboard: () => require('../../screens/garage/GarageDashboardScreen'),
  GarageHours: () => require('../../screens/garage/GarageHoursScreen'),
  GarageJob: () => require('../../screens/garage/JobScreen'),
  GarageMechanics: () => require('../../screens/garage/GarageMechanicsScreen'),
  GarageReviews: () => require('../../screens/garage/GarageReviewsScreen'),
  GarageSettings: () => require('../../screens/garage/GarageSettingsScreen'),
  MechanicGarages: () => require('../../screens/mechanic/MechanicGaragesScreen'),
  MechanicJob: () => require('../../screens/garage/JobScreen'),
  MechanicJobs: () => require('../../screens/mechanic/MechanicJobsScreen'),
  QuoteForm: () => require('../../screens/garage/QuoteFormScreen'),
};
