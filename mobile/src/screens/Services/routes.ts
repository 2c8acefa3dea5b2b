export const servicesTab = {};
