import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicReport, ReportRead } from '../../api/generated';
import {
  listFollowedReportsOptions,
  listOwnReportsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { isOpenStatus } from '../../api/reportQueries';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { WithListHeader } from '../../components/ListHeader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { type LocalReport, useLocalReportStore } from '../../storage/localReportStore';
import { flushReportQueue } from '../../sync/reportQueue';
import { LocalReportRow, SentReportRow } from './ReportRows';

type ListedReport = LocalReport | ReportRead | PublicReport;

function getReportKey(report: ListedReport): string {
  return 'localId' in report ? report.localId : report.id;
}

export function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localReports = useLocalReportStore(({ reports }) => reports);
  const ownQuery = useQuery({ ...listOwnReportsOptions(), refetchOnMount: 'always' });
  const followedQuery = useQuery({ ...listFollowedReportsOptions(), refetchOnMount: 'always' });
  const ownReports = ownQuery.data?.items ?? [];
  const followedReports = followedQuery.data?.items ?? [];
  const isOpen = ({ status }: PublicReport): boolean => isOpenStatus(status);

  const sections: ListSection<ListedReport>[] = [
    { title: t('reports.list.unsent'), items: [...localReports].reverse() },
    { title: t('reports.list.open'), items: ownReports.filter(isOpen) },
    { title: t('reports.list.followed'), items: followedReports.filter(isOpen) },
    {
      title: t('reports.list.closed'),
      items: [...ownReports, ...followedReports].filter((report) => !isOpen(report)),
    },
  ];

  function renderRow(report: ListedReport): ReactElement {
    if (!('localId' in report)) return <SentReportRow report={report} />;
    const { localId, status } = report;
    const openReport = (): void =>
      status === 'draft'
        ? navigation.navigate('ReportForm', { localId })
        : navigation.navigate('ReportDelivery', { localId });
    return <LocalReportRow report={report} onPress={openReport} />;
  }

  function refreshList(): Promise<unknown> {
    void flushReportQueue();
    return Promise.all([ownQuery.refetch(), followedQuery.refetch()]);
  }

  return (
    <Screen
      title={t('reports.list.title')}
      isScrollable={false}
      footer={
        <Button
          title={t('reports.form.title')}
          icon="add"
          onPress={() => navigation.navigate('ReportForm')}
        />
      }
    >
      {/* No QueryBoundary: the device's own drafts and queue are listed without the server. */}
      <WithListHeader header={<OfflineBanner query={ownQuery} />}>
        <GroupedList
          sections={sections}
          getKey={getReportKey}
          renderRow={renderRow}
          onRefresh={refreshList}

          footer={!ownQuery.data && <QueryFallback query={ownQuery} />}
          emptyState={
            ownQuery.data && (
              <EmptyState
                artwork={{ icon: 'construct', palette: 'green' }}
                title={t('reports.list.emptyTitle')}
                message={t('reports.list.emptyMessage')}
              />
            )
          }
        />
      </WithListHeader>
    </Screen>
  );
}
