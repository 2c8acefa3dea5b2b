import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listOwnSharedPlacesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useNow } from '../../components/hooks/useNow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SharedPlaceCard } from './SharedPlaceCard';
import { refreshPublicPlaces } from './sharedPlaceRequests';

export function MyPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  // A notification about a decision opens this screen, so its status must be current.
  const placesQuery = useQuery({ ...listOwnSharedPlacesOptions(), staleTime: 0 });
  const approvedCount = placesQuery.data?.items.filter(
    ({ status }) => status === 'approved',
  ).length;

  // The map must agree with "On the map".
  useEffect(refreshPublicPlaces, [approvedCount]);

  return (
    <Screen
      title={t('sharedPlaces.myTitle')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          title={t('sharedPlaces.shareTitle')}
          onPress={() => navigation.navigate('SharePlace')}
        />
      }
    >
      <QueryBoundary query={placesQuery}>
        {({ items }) => (
          <GroupedList
            sections={items.map((place) => ({ items: [place] }))}
            getKey={(place) => place.id}
            renderRow={(place) => <SharedPlaceCard key={place.id} place={place} now={now} />}
            onRefresh={placesQuery.refetch}
            emptyState={
              <EmptyState
                artwork={{ icon: 'star', palette: 'purple' }}
                title={t('sharedPlaces.emptyTitle')}
                message={t('sharedPlaces.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
