import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublishedIssues } from '../../api/magazineQueries';
import { useVisibleNotices } from '../../api/noticeQueries';
import { useActivePlaces } from '../../api/placeQueries';
import { queryClient } from '../../api/queryClient';
import { useCleaningSlots, useOfficerAreas } from '../../api/streets';
import { ListGroup } from '../../components/Card';
import { useNow } from '../../components/hooks/useNow';
import { useOrigin } from '../../components/hooks/useOrigin';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SosButton } from '../../components/SosButton';
import { useSettingsStore } from '../../storage/settingsStore';
import { getDistrictDay } from '../../utils/districtTime';
import { FeaturedServices } from './FeaturedServices';
import { describeNearestContainer, describeNextCleaning, describeOfficerArea } from './subtitles';

function OfficeServices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const noticeCount = useVisibleNotices(getDistrictDay(useNow())).data?.length;

  return (
    <ListGroup>
      <ListRow
        icon="trail-sign"
        tone="info"
        title={t('situations.title')}
        subtitle={t('services.situationsHint')}
        onPress={() => navigation.navigate('Situations')}
      />
      <ListRow
        icon="business"
        tone="info"
        title={t('services.departments')}
        subtitle={t('services.departmentsHint')}
        onPress={() => navigation.navigate('Departments')}
      />
      <ListRow
        icon="reader"
        tone="info"
        title={t('notices.title')}
        subtitle={
          noticeCount
            ? t('services.noticeCount', { count: noticeCount })
            : t('services.noticesHint')
        }
        onPress={() => navigation.navigate('Notices')}
      />
    </ListGroup>
  );
}

function StreetServices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const street = useSettingsStore((settings) => settings.savedStreet);
  const origin = useOrigin();
  const slots = useCleaningSlots().data;
  const places = useActivePlaces().data ?? [];
  const areas = useOfficerAreas().data ?? [];

  const cleaning = street && slots && describeNextCleaning(slots, street, now);
  const container =
    origin.source !== 'district' && describeNearestContainer(places, origin.position, now);
  const officerArea = street && describeOfficerArea(areas, street);

  return (
    <ListGroup>
      <ListRow
        icon="car"
        title={t('services.cleaning')}
        subtitle={cleaning || t('services.cleaningHint')}
        onPress={() => navigation.navigate('Cleaning')}
      />
      <ListRow
        icon="cube"
        title={t('services.containers')}
        subtitle={container || t('services.containersHint')}
        onPress={() => navigation.navigate('Containers')}
      />
      <ListRow
        icon="shield"
        title={t('services.officer')}
        subtitle={officerArea || t('services.officerHint')}
        onPress={() => navigation.navigate('Officer')}
      />
      <ListRow
        icon="construct"
        title={t('services.myReports')}
        subtitle={t('services.myReportsHint')}
        onPress={() => navigation.navigate('MyReports')}
      />
    </ListGroup>
  );
}

function CommunityServices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issue = usePublishedIssues().data?.[0];

  return (
    <ListGroup>
      <ListRow
        icon="book"
        tone="tertiary"
        title={t('magazine.title')}
        subtitle={
          issue
            ? t('services.latestIssue', { number: issue.number, year: issue.year })
            : t('services.magazineHint')
        }
        onPress={() => navigation.navigate('Magazine')}
      />
      <ListRow
        icon="star"
        tone="tertiary"
        title={t('services.sharePlace')}
        subtitle={t('services.sharePlaceHint')}
        onPress={() => navigation.navigate('SharePlace')}
      />
      <ListRow
        icon="bulb"
        tone="tertiary"
        title={t('suggestions.title')}
        subtitle={t('services.suggestionHint')}
        onPress={() => navigation.navigate('Suggestion')}
      />
    </ListGroup>
  );
}

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('common.tabs.Services')}
      actions={<SosButton />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <FeaturedServices />
      <SectionHeader title={t('services.office')} />
      <OfficeServices />
      <SectionHeader title={t('services.street')} />
      <StreetServices />
      <SectionHeader title={t('services.community')} />
      <CommunityServices />
    </Screen>
  );
}
