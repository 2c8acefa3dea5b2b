import { NoticeAttachmentScreen } from './NoticeAttachmentScreen';
import { NoticeDetailScreen } from './NoticeDetailScreen';
import { NoticeListScreen } from './NoticeListScreen';

export const noticesScreens = {
  Notices: { screen: NoticeListScreen, linking: 'notices' },
  NoticeDetail: { screen: NoticeDetailScreen, linking: 'notices/:id' },
  NoticeAttachment: {
    screen: NoticeAttachmentScreen,
    linking: 'notices/:id/documents/:documentId',
  },
};
