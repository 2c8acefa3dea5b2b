import { DocumentTextScreen } from './DocumentTextScreen';

export const documentsScreens = {
  DocumentText: { screen: DocumentTextScreen, linking: 'documents/:id/text' },
};
