import EmergencyScreen from '../../screens/owner/EmergencyScreen';

// Not lazy: it has to open with no network.
export const emergencyRoutes = [
  { name: 'Emergency', path: 'emergency', component: EmergencyScreen },
];
