export const driversRoutes = [];
