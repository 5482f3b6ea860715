export const imageImport = {};
