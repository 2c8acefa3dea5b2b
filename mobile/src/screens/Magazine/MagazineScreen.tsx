import { FlashList } from '@shopify/flash-list';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { useRefreshControl } from '../../components/hooks/useRefreshControl';
import { ListHeaderContext, ListReplacement } from '../../components/ListHeader';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, useContentBottomPadding } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { SPACING, useTheme } from '../../theme';
import { formatFileSize } from '../../utils/documentFormat';
import { buildGridRows, type GridRow, type Issue } from './issues';
import { IssueTile, LatestIssueCard, MAGAZINE_ARTWORK } from './IssueTile';
import { useIssues } from './useIssues';

function IssueRow({ row, columnCount }: { row: GridRow; columnCount: number }): ReactElement {
  return (
    <View style={styles.section}>
      {row.year !== undefined && <SectionHeader title={String(row.year)} />}
      <View style={styles.row}>
        {row.issues.map((issue) => (
          <IssueTile key={issue.id} issue={issue} />
        ))}
        {row.issues.length < columnCount && <View style={styles.cell} />}
      </View>
    </View>
  );
}

function StorageSummary({ issues }: { issues: Issue[] }): ReactElement {
  const { t } = useTranslation();
  const downloadedIssues = issues.filter((issue) => issue.isDownloaded);
  const count = downloadedIssues.length;
  const byteCount = downloadedIssues.reduce((sum, issue) => sum + issue.document.byteCount, 0);

  return (
    <AppText variant="secondary" color="foregroundMuted" isCentered style={styles.summary}>
      {count > 0
        ? t('magazine.storage', { count, size: formatFileSize(byteCount) })
        : t('magazine.offlineHint')}
    </AppText>
  );
}

type IssueGridProps = { issues: Issue[]; onRefresh: () => Promise<unknown> };

function IssueGrid({ issues, onRefresh }: IssueGridProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = useTheme().isLargeText ? 1 : 2;
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const screenHeader = use(ListHeaderContext);
  const [latestIssue, ...olderIssues] = issues;

  if (!latestIssue) {
    return (
      <ListReplacement>
        <EmptyState
          artwork={MAGAZINE_ARTWORK}
          title={t('magazine.emptyTitle')}
          message={t('magazine.emptyMessage')}
          action={{ title: t('magazine.checkAgain'), onPress: onRefresh }}
        />
      </ListReplacement>
    );
  }
  return (
    <View style={styles.list}>
      <FlashList
        data={buildGridRows(olderIssues, columnCount)}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => <IssueRow row={item} columnCount={columnCount} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {screenHeader}
            <LatestIssueCard issue={latestIssue} />
          </View>
        }
        ListFooterComponent={<StorageSummary issues={issues} />}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      />
    </View>
  );
}

function MagazineSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={224} />
      <SkeletonBlock height={24} width={72} />
      <View style={styles.row}>
        <SkeletonBlock height={240} width="48%" />
        <SkeletonBlock height={240} width="48%" />
      </View>
    </Skeleton>
  );
}

export function MagazineScreen(): ReactElement {
  const { t } = useTranslation();
  const issuesQuery = useIssues();

  return (
    <Screen title={t('magazine.title')} isScrollable={false}>
      <QueryBoundary query={issuesQuery} skeleton={<MagazineSkeleton />}>
        {(issues) => <IssueGrid issues={issues} onRefresh={issuesQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.lg },
  header: { gap: SPACING.md },
  section: { gap: SPACING.md, paddingTop: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
  summary: { paddingTop: SPACING.xl },
});
