export const officersScreens = {};
