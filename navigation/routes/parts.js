export const partsRoutes = [];
