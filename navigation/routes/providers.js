export const providersRoutes = [];
