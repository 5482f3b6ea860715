export const punch = {};
