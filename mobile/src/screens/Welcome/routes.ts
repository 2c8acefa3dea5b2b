export const welcomeScreens = {};
