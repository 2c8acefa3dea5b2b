export const moreScreens = {};
export const moreTab = {};
