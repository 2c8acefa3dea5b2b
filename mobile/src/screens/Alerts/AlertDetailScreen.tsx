import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertRead } from '../../api/generated';
import { getHomeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useAlert } from '../../api/homeQueries';
import { SEVERITY_APPEARANCE } from '../../components/AlertBanners';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card, ListGroup } from '../../components/Card';
import { shareText } from '../../components/deviceActions';
import { useNow } from '../../components/hooks/useNow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { getAvailableData, QueryBoundary, withListFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { useSettingsStore } from '../../storage/settingsStore';
import { formatDateTime } from '../../utils/dateFormat';

function AlertContent({ alert }: { alert: AlertRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);
  const hasEnded = new Date(alert.validTo) <= now;
  const affectsSavedStreet = savedStreet !== null && alert.streets.includes(savedStreet);

  return (
    <>
      {hasEnded && <Banner icon="checkmark-circle" tone="primary" title={t('alerts.ended')} />}
      <Card>
        <Badge
          title={t(`alerts.severities.${alert.severity}`)}
          {...SEVERITY_APPEARANCE[alert.severity]}
        />
        <AppText role="heading" variant="screenTitle">
          {alert.title}
        </AppText>
        <AppText selectable>{alert.body}</AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="time"
          title={formatDateTime(alert.validTo, now, 'long')}
          subtitle={t(hasEnded ? 'alerts.endTime' : 'alerts.expectedEndTime')}
        />
        <ListRow
          icon="location"
          tone={affectsSavedStreet ? 'warning' : 'primary'}
          title={alert.streets.join(', ') || t('alerts.wholeDistrict')}
          subtitle={t(affectsSavedStreet ? 'alerts.affectsMyStreet' : 'alerts.affectedArea')}
        />
        <ListRow
          icon="megaphone"
          title={formatDateTime(alert.publishedAt, now, 'long')}
          subtitle={t('alerts.issueTime')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="call"
          tone="error"
          title={t('alerts.sosTitle')}
          subtitle={t('alerts.sosSubtitle')}
          onPress={() => navigation.navigate('Sos')}
        />
      </ListGroup>
    </>
  );
}

export function AlertDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const alertQuery = withListFallback(
    useAlert(id),
    useQuery({ ...getHomeOptions(), select: (home) => home.alerts ?? [] }),
    id,
  );
  const alert = getAvailableData(alertQuery);

  return (
    <Screen
      title={t('alerts.title')}
      onRefresh={async () => alertQuery.refetch()}
      actions={
        alert && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareText(alert.title, alert.body)}
          />
        )
      }
    >
      <QueryBoundary query={alertQuery} skeleton={<DetailSkeleton />}>
        {(loadedAlert) => <AlertContent alert={loadedAlert} />}
      </QueryBoundary>
    </Screen>
  );
}
