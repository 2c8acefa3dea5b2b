export const noticesScreens = {};
