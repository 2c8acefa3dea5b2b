import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { CHANNEL_APPEARANCE } from '../../components/notifications/channelAppearance';
import { openDeepLink } from '../../navigation/deepLinks';
import { type InboxEntry, markEntryRead } from '../../storage/inboxStore';
import { createStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { formatTime } from '../../utils/dateFormat';
import { getChannel, getPathArea } from '../../utils/pushMessages';
import { joinSpokenParts } from '../../utils/text';

const PERSONAL_ICONS_BY_AREA: Partial<Record<string, IconName>> = {
  reports: 'construct',
  appointments: 'time',
  'my-places': 'star',
};

export function InboxRow({ entry }: { entry: InboxEntry }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const channel = getChannel(entry);
  const { icon, tone } = CHANNEL_APPEARANCE[channel];
  const unreadText = entry.isRead ? undefined : t('inbox.unread');
  const channelName = t(`notifications.channels.${channel}`);
  const time = formatTime(entry.createdAt);
  // A personal message is not an excerpt: the linked screen may not repeat it.
  const bodyLineCount = channel === 'personal' || isLargeText ? undefined : 2;

  return (
    <ListRow
      icon={PERSONAL_ICONS_BY_AREA[getPathArea(entry)] ?? icon}
      tone={entry.isRead ? 'neutral' : tone}
      title={entry.title}
      label={joinSpokenParts(unreadText, entry.title, channelName, time, entry.body)}
      onPress={() => {
        markEntryRead(entry.id);
        openDeepLink(entry.path);
      }}
    >
      {entry.body !== '' && (
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={bodyLineCount}>
          {entry.body}
        </AppText>
      )}
      <View style={styles.details}>
        {unreadText && <View style={styles.unreadDot} />}
        <AppText variant="label" color={entry.isRead ? 'foregroundMuted' : 'primary'}>
          {[unreadText, channelName, time].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2, marginTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
