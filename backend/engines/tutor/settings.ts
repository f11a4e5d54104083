export const tutorSettings = {};
