export const garagesRoutes = [];
