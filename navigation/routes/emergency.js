export const emergencyRoutes = [];
