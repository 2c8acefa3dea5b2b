export const appointmentsScreens = {};
