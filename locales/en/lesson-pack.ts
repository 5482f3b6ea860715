export const lessonPack = {};
