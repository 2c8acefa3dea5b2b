export const suggestionsScreens = {};
