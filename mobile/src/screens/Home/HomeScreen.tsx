import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../api/homeQueries';
import { useNow } from '../../components/hooks/useNow';
import { IconButton } from '../../components/IconButton';
import { InboxButton } from '../../components/InboxButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { SosButton } from '../../components/SosButton';
import { saveDistrict, useDistrictStore } from '../../storage/districtStore';
import { capitalizeText, formatDay } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { HomeContent } from './HomeContent';
import { Shortcuts } from './Shortcuts';

function HomeSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={92} />
      <Shortcuts />
      <Skeleton>
        <SkeletonBlock height={26} width="40%" />
        <SkeletonBlock height={158} />
        <SkeletonRows rowCount={3} />
      </Skeleton>
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const districtName = useDistrictStore((district) => district.name);
  const homeQuery = useHome();
  const servedDistrict = homeQuery.data?.district;

  useEffect(() => {
    if (servedDistrict) saveDistrict(servedDistrict);
  }, [servedDistrict]);

  return (
    <Screen
      title={districtName}
      caption={capitalizeText(formatDay(getDistrictDay(now), 'long'))}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('home.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <InboxButton />
          <SosButton />
        </>
      }
      onRefresh={homeQuery.refetch}
    >
      {!homeQuery.data && homeQuery.isError && <Shortcuts />}
      <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => <HomeContent home={home} now={now} onRetry={homeQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
