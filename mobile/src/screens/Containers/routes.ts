export const containersScreens = {};
