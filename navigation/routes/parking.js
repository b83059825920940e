export const parkingRoutes = [];
