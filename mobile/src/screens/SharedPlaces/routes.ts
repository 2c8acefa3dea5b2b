export const sharedPlacesScreens = {};
