import { DiaryEntryScreen } from './DiaryEntryScreen';
import { DiaryScreen } from './DiaryScreen';

export const diaryScreens = {
  Diary: { screen: DiaryScreen, linking: 'diary' },
  DiaryEntry: { screen: DiaryEntryScreen, linking: 'diary/:eventId' },
};
