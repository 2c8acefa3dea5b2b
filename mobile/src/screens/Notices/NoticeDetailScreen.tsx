import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDepartments } from '../../api/officeQueries';
import type { NoticeAttachmentRead, NoticeRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card, ListGroup } from '../../components/Card';
import { openExternalUrl, shareText } from '../../components/deviceActions';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { getAvailableData, NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { DetailSkeleton } from '../../components/Skeleton';
import { formatDay } from '../../utils/dateFormat';
import { describeDocument } from '../../utils/documentFormat';
import { joinDetails } from '../../utils/text';
import { useNotice } from './useNotice';

function LinkRow({ title, url }: { title: string; url: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      role="link"
      icon="open-outline"
      tone="neutral"
      title={title}
      subtitle={t('notices.opensElsewhere')}
      onPress={() => openExternalUrl(url)}
    />
  );
}

type AttachmentRowProps = { noticeId: string; attachment: NoticeAttachmentRead };

function AttachmentRow({ noticeId, attachment }: AttachmentRowProps): ReactElement {
  const navigation = useNavigation();
  const { name, url, document } = attachment;
  if (!document) return <LinkRow title={name} url={url} />;

  return (
    <ListRow
      icon="document-text"
      title={name}
      subtitle={joinDetails('PDF', describeDocument(document))}
      onPress={() =>
        navigation.navigate('NoticeAttachment', { id: noticeId, documentId: document.id })
      }
    />
  );
}

function NoticeDetails({ notice }: { notice: NoticeRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const department = useDepartments().data?.find(({ id }) => id === notice.departmentId);
  const { removeAt, referenceNumber, attachments, sourceUrl } = notice;

  return (
    <>
      <Card>
        <AppText role="heading" variant="heading">
          {notice.title}
        </AppText>
        {referenceNumber ? (
          <AppText variant="secondary" color="foregroundMuted" selectable>
            {t('notices.reference', { referenceNumber })}
          </AppText>
        ) : null}
      </Card>
      <ListGroup>
        <ListRow
          icon="calendar"
          tone="info"
          title={t('notices.postedOn', { date: formatDay(notice.postedAt, 'withYear') })}
          subtitle={
            removeAt
              ? t('notices.postedUntil', { date: formatDay(removeAt, 'withYear') })
              : t('notices.noRemovalDate')
          }
        />
        {department && (
          <ListRow
            icon="business"
            tone="info"
            title={department.name}
            subtitle={t('notices.departmentContacts')}
            onPress={() => navigation.navigate('DepartmentDetail', { id: department.id })}
          />
        )}
        {sourceUrl ? <LinkRow title={t('notices.original')} url={sourceUrl} /> : null}
      </ListGroup>
      <SectionHeader title={t('notices.attachments')} />
      {attachments.length === 0 ? (
        <AppText color="foregroundMuted">{t('notices.noAttachments')}</AppText>
      ) : (
        <ListGroup>
          {attachments.map((attachment, index) => (
            <AttachmentRow key={index} noticeId={notice.id} attachment={attachment} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function NoticeDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const noticeQuery = useNotice(route.params.id);
  const notice = getAvailableData(noticeQuery);

  return (
    <Screen
      title={t('notices.detailTitle')}
      actions={
        notice && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareText(notice.title, notice.sourceUrl ?? notice.attachments[0]?.url)}
          />
        )
      }
    >
      <QueryBoundary query={noticeQuery} skeleton={<DetailSkeleton />}>
        {(data) => (data ? <NoticeDetails notice={data} /> : <NotFoundState />)}
      </QueryBoundary>
    </Screen>
  );
}
