import { SuggestionScreen } from './SuggestionScreen';

export const suggestionsScreens = {
  Suggestion: { screen: SuggestionScreen, linking: 'suggestion' },
};
