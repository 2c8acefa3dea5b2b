import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InstallRecords } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useDiaryStore } from '../../storage/diaryStore';
import { useInboxStore } from '../../storage/inboxStore';
import { useLocalReportStore } from '../../storage/localReportStore';
import { useReminderStore } from '../../storage/reminderStore';
import { useSettingsStore } from '../../storage/settingsStore';
import { createStyles, SPACING, useTheme } from '../../theme';
import { joinSpokenParts } from '../../utils/text';

type ValueRowProps = { icon: IconName; title: string; value: string | number };

function ValueRow({ icon, title, value }: ValueRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();

  return (
    <View accessible aria-label={joinSpokenParts(title, String(value))} style={styles.row}>
      {!isLargeText && <Icon name={icon} size={20} color="primary" />}
      <AppText style={styles.title}>{title}</AppText>
      <AppText variant="rowTitle" color={value === 0 ? 'foregroundMuted' : 'foreground'}>
        {value}
      </AppText>
    </View>
  );
}

export function DeviceRecordCounts(): ReactElement {
  const { t } = useTranslation();
  const diaryCount = useDiaryStore((diary) => diary.entries.length);
  const messageCount = useInboxStore((inbox) => inbox.entries.length);
  const reminderCount = useReminderStore((reminders) => reminders.records.length);
  const unsentCount = useLocalReportStore(({ reports }) => reports.length);
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);

  return (
    <ListGroup>
      <ValueRow icon="home" title={t('myData.street')} value={savedStreet ?? t('myData.none')} />
      <ValueRow icon="book" title={t('myData.diary')} value={diaryCount} />
      <ValueRow icon="notifications" title={t('myData.messages')} value={messageCount} />
      <ValueRow icon="alarm" title={t('myData.reminders')} value={reminderCount} />
      <ValueRow icon="cloud-upload" title={t('myData.unsentReports')} value={unsentCount} />
    </ListGroup>
  );
}

const OFFICE_RECORD_KINDS = [
  { kind: 'appointments', icon: 'time' },
  { kind: 'reports', icon: 'construct' },
  { kind: 'followedReportIds', icon: 'people' },
  { kind: 'sharedPlaces', icon: 'star' },
  { kind: 'suggestions', icon: 'chatbubble' },
] as const;

export function OfficeRecordCounts({ records }: { records: InstallRecords }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ListGroup>
        {OFFICE_RECORD_KINDS.map(({ kind, icon }) => (
          <ValueRow
            key={kind}
            icon={icon}
            title={t(`myData.office.${kind}`)}
            value={records[kind].length}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="foregroundMuted">
        {t('myData.officeNote', { count: records.retentionDays })}
      </AppText>
    </>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flexGrow: isLargeText ? 0 : 1 },
}));
