export const courseFile = {};
