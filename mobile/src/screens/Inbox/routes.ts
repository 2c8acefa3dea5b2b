export const inboxScreens = {};
