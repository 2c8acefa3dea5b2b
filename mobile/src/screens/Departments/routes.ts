export const departmentsScreens = {};
