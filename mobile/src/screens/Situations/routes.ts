export const situationsScreens = {};
