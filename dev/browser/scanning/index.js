export const scanningServices = {};
