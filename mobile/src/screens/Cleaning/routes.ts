export const cleaningScreens = {};
