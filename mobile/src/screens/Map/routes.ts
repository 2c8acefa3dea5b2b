export const mapTab = {};
