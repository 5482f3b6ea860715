export const edition = {};
