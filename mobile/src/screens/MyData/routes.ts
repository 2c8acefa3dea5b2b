export const myDataScreens = {};
