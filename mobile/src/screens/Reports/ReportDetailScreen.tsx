import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import type { PublicReport, ReportRead } from '../../api/generated';
import {
  listFollowedReportsOptions,
  listOwnReportsOptions,
  unfollowReportMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { OfflineBanner } from '../../components/OfflineBanner';
import { NotFoundState, QueryFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { DetailSkeleton } from '../../components/Skeleton';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/text';
import { describeLocation } from './appearance';
import { ReportPhotos } from './ReportPhotos';
import { ReportStatusBadge } from './ReportStatusBadge';
import { ReportTimeline } from './ReportTimeline';

type ReportSummaryProps = { report: PublicReport; ownReport: ReportRead | undefined };

function ReportSummary({ report, ownReport }: ReportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { category, followerCount } = report;

  return (
    <Card style={styles.card}>
      <ReportPhotos
        category={category}
        photoUrls={ownReport?.photoUrls}
        thumbnailUrls={ownReport?.thumbnailUrls}
      />
      <View style={styles.summary}>
        <View style={styles.heading}>
          <AppText role="heading" variant="heading">
            {t(`reports.categories.${category}`)}
          </AppText>
          <ReportStatusBadge status={report.status} />
        </View>
        <AppText color={ownReport ? 'foreground' : 'foregroundMuted'}>
          {ownReport?.description ?? t('reports.detail.followerNote')}
        </AppText>
        <IconLine icon="location-outline">
          <AppText variant="secondary" color="foregroundMuted">
            {joinDetails(
              describeLocation(report),
              followerCount > 0 && t('reports.detail.followers', { count: followerCount }),
            )}
          </AppText>
        </IconLine>
      </View>
    </Card>
  );
}

function UnfollowButton({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const unfollowing = useMutation({
    ...unfollowReportMutation(),
    onSuccess() {
      showSuccessToast(t('reports.detail.unfollowed'));
      void queryClient.invalidateQueries({ queryKey: listFollowedReportsOptions().queryKey });
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return (
    <Button
      title={t('reports.detail.unfollow')}
      icon="notifications-off-outline"
      variant="secondary"
      isBusy={unfollowing.isPending}
      onPress={() =>
        unfollowing.mutate(
          { path: { report_id: reportId } },
          { onSuccess: () => navigation.goBack() },
        )
      }
    />
  );
}

export function ReportDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const ownQuery = useQuery({ ...listOwnReportsOptions(), refetchOnMount: 'always' });
  const followedQuery = useQuery({ ...listFollowedReportsOptions(), refetchOnMount: 'always' });
  const ownReport = ownQuery.data?.items.find((report) => report.id === id);
  const report = ownReport ?? followedQuery.data?.items.find((followed) => followed.id === id);
  const queries = [ownQuery, followedQuery];
  const title = t('reports.detail.title', { id });

  if (!report) {
    const unsettledQuery = queries.find((query) => query.isFetching || !query.isSuccess);
    return (
      <Screen title={title}>
        {unsettledQuery ? (
          <QueryFallback query={unsettledQuery} skeleton={<DetailSkeleton />} />
        ) : (
          <NotFoundState />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={title} onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}>
      <OfflineBanner query={ownReport ? ownQuery : followedQuery} />
      <ReportSummary report={report} ownReport={ownReport} />
      {ownReport?.mergedIntoId && (
        <Banner
          icon="git-merge"
          tone="info"
          message={t('reports.detail.merged', { id: ownReport.mergedIntoId })}
        />
      )}
      <SectionHeader title={t('reports.detail.progress')} />
      <ReportTimeline history={report.history} departmentName={ownReport?.departmentName} />
      {!ownReport && <UnfollowButton reportId={id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: SPACING.sm, padding: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
