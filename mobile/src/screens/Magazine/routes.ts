export const magazineScreens = {};
