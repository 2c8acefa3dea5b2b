import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicReport, ReportCategory, ReportRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { CoverImage } from '../../components/CoverImage';
import { useNow } from '../../components/hooks/useNow';
import { ListRow } from '../../components/ListRow';
import { getPlatformAdapters } from '../../platform';
import type { LocalReport } from '../../storage/localReportStore';
import { useUploadStore } from '../../sync/reportQueue';
import { RADIUS, SPACING, useTheme } from '../../theme';
import { formatTimeAgo } from '../../utils/dateFormat';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { CATEGORY_ICONS, describeLocation, type DisplayStatus, getLocalStatus } from './appearance';
import { ReportStatusBadge } from './ReportStatusBadge';

type ReportRowProps = {
  category: ReportCategory | null;
  location?: string | null;
  description?: string | null;
  imageUrl?: string;
  status: DisplayStatus;
  caption: string;
  onPress?: () => void;
};

function ReportRow(props: ReportRowProps): ReactElement {
  const { category, location, description, imageUrl, status, caption, onPress } = props;
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const title = joinDetails(
    category ? t(`reports.categories.${category}`) : t('reports.statuses.draft'),
    location,
  );

  return (
    <ListRow
      title={title}
      label={joinSpokenParts(title, t(`reports.statuses.${status}`), caption, description)}
      onPress={onPress}
      trailing={false}
      leading={
        !isLargeText && (
          <CoverImage
            artwork={{ icon: CATEGORY_ICONS[category ?? 'other'], palette: 'green' }}
            imageUrl={imageUrl}
            iconSize={24}
            style={styles.thumbnail}
          />
        )
      }
    >
      {description ? (
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={isLargeText ? 4 : 2}>
          {description}
        </AppText>
      ) : null}
      <View style={styles.status}>
        <ReportStatusBadge status={status} />
        <AppText variant="label" color="foregroundMuted">
          {caption}
        </AppText>
      </View>
    </ListRow>
  );
}

type LocalReportRowProps = { report: LocalReport; onPress?: () => void };

export function LocalReportRow({ report, onPress }: LocalReportRowProps): ReactElement {
  const now = useNow();
  const isUploading = useUploadStore(({ upload }) => upload?.localId === report.localId);
  const { category, location, description, photoPaths } = report.draft;

  return (
    <ReportRow
      category={category}
      location={location?.address}
      description={description}
      imageUrl={photoPaths[0] && getPlatformAdapters().files.getFileUri(photoPaths[0])}
      status={getLocalStatus(report, isUploading)}
      caption={formatTimeAgo(report.createdAt, now)}
      onPress={onPress}
    />
  );
}

export function SentReportRow({ report }: { report: ReportRead | PublicReport }): ReactElement {
  const navigation = useNavigation();
  const ownReport = 'description' in report ? report : undefined;

  return (
    <ReportRow
      category={report.category}
      location={describeLocation(report)}
      description={ownReport?.description}
      imageUrl={ownReport?.thumbnailUrls[0]}
      status={report.status}
      caption={report.id}
      onPress={() => navigation.navigate('ReportDetail', { id: report.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.tile },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
