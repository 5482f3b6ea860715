export const butterfly = {};
