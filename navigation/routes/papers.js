export const papersRoutes = [];
