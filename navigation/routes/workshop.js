export const workshopRoutes = [];
