export default {
  YardDashboard: () => require('../../screens/yard/YardDashboardScreen'),
  YardPayments: () => require('../../screens/yard/YardPaymentsScreen'),
  YardReservation: () => require('../../screens/yard/YardReservationScreen'),
  YardSpaces: () => require('../../screens/yard/YardSpacesScreen'),
};
