export const documentsScreens = {};
