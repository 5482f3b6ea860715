export const classSet = {};
