import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { NearbyReport, ReportCategory } from '../../api/generated';
import {
  followReportMutation,
  listNearbyReportsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { cacheFollowedReport } from '../../api/reportQueries';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/hooks/accessibility';
import { showErrorToast } from '../../components/Toast';
import type { Position } from '../../utils/distance';
import { joinDetails } from '../../utils/text';

const MAX_SHOWN_COUNT = 3;

type NearbyReportsProps = {
  category: ReportCategory;
  position: Position;
  onFollow: (reportId: string) => void;
};

/** Open reports of the same kind close by. Offline it shows nothing, and the form works on. */
export function NearbyReports({ category, position, onFollow }: NearbyReportsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nearbyQuery = useQuery({
    ...listNearbyReportsOptions({ query: { category, lat: position.lat, lng: position.lng } }),
    meta: { isTransient: true },
    gcTime: 0,
  });
  const following = useMutation({
    ...followReportMutation(),
    async onSuccess(report) {
      await cacheFollowedReport(report);
      void nearbyQuery.refetch();
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  const reports = nearbyQuery.data?.items.slice(0, MAX_SHOWN_COUNT) ?? [];

  const getTitle = ({ isOwn, distanceMeters }: NearbyReport): string =>
    t(isOwn ? 'reports.nearby.ownTitle' : 'reports.nearby.title', { meters: distanceMeters });
  useAnnouncement(reports[0] && getTitle(reports[0]));

  function followReport(id: string): void {
    if (following.isPending) return;
    following.mutate({ path: { report_id: id } }, { onSuccess: () => onFollow(id) });
  }

  return (
    <>
      {reports.map((report) => {
        const { id, status } = report;
        const isKnown = report.isOwn || report.isFollowed;
        return (
          <Banner
            key={id}
            icon="people"
            tone="info"
            title={getTitle(report)}
            message={joinDetails(
              t(`reports.categories.${category}`),
              t(`reports.statuses.${status}`).toLowerCase(),
            )}
            actionTitle={t(isKnown ? 'reports.nearby.view' : 'reports.nearby.follow')}
            onPress={() =>
              isKnown ? navigation.navigate('ReportDetail', { id }) : followReport(id)
            }
          />
        );
      })}
    </>
  );
}
