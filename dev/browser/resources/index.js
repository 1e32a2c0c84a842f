export const resourceServices = {};
