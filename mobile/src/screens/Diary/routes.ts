export const diaryScreens = {};
