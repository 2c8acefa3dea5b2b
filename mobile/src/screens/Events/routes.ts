export const eventsScreens = {};
export const eventsTab = {};
