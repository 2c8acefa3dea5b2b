import { Alert, Button, Image, Stack, Text, Textarea } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStar } from 'react-icons/io5';

import { rejectSharedPlace, type SharedPlaceRead } from '../../api/generated';
import {
  approveSharedPlaceMutation,
  getAdminSharedPlaceOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zSharedPlaceRejection } from '../../api/generated/zod.gen';
import { PanelHeader } from '../../components/DetailPanel';
import { DistrictMap } from '../../components/DistrictMap/DistrictMap';
import { FormDialog } from '../../components/form/FormDialog';
import { QueryBoundary } from '../../components/QueryBoundary';
import { showSuccess } from '../../components/toasts';
import { joinDetails } from '../../utils/joinDetails';
import { SharedPlaceBadge } from './SharedPlaceBadge';

function DecisionButtons({ place }: { place: SharedPlaceRead }): ReactElement {
  const { t } = useTranslation('sharedPlaces');
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useMutation({
    ...approveSharedPlaceMutation(),
    onSuccess: () => showSuccess(t('approved')),
  });
  const path = { id: place.id };

  return (
    <Stack gap="xs">
      {place.status !== 'approved' && (
        <Button
          size="md"
          radius="md"
          loading={approval.isPending}
          onClick={() => approval.mutate({ path })}
        >
          {t('approve')}
        </Button>
      )}
      {place.status !== 'rejected' && (
        <Button variant="subtle" color="red" radius="md" onClick={() => setIsRejecting(true)}>
          {t(place.status === 'approved' ? 'withdraw' : 'reject')}
        </Button>
      )}
      {isRejecting && (
        <FormDialog
          title={t('rejectTitle', { name: place.name })}
          schema={zSharedPlaceRejection}
          initialValues={{ reason: '' }}
          onSubmit={(body) => rejectSharedPlace({ path, body })}
          submitLabel={t('rejectAndNotify')}
          successMessage={t('rejected')}
          onClose={() => setIsRejecting(false)}
        >
          {(form) => (
            <Textarea
              data-autofocus
              label={t('reason')}
              description={t('reasonHint')}
              {...form.getInputProps('reason')}
            />
          )}
        </FormDialog>
      )}
    </Stack>
  );
}

type Props = { sharedPlaceId: string; onClose: () => void };

export function ModerationPanel({ sharedPlaceId, onClose }: Props): ReactElement {
  const { t } = useTranslation('sharedPlaces');
  const placeQuery = useQuery(getAdminSharedPlaceOptions({ path: { id: sharedPlaceId } }));

  return (
    <QueryBoundary query={placeQuery}>
      {(place) => (
        <Stack gap="sm">
          <PanelHeader
            title={place.name}
            badge={<SharedPlaceBadge status={place.status} />}
            onClose={onClose}
          />
          {place.photoUrl && <Image src={place.photoUrl} alt={t('photo')} radius="md" />}
          <Text size="lg" lh={1.4} style={{ whiteSpace: 'pre-line' }}>
            {place.description}
          </Text>
          <DistrictMap
            label={t('map')}
            height={190}
            pins={[{ ...place, label: place.name, icon: IoStar, tone: 'violet' }]}
            selectedPinId={place.id}
          />
          <Text size="sm" c="dimmed">
            {joinDetails(place.address, place.isApproximate && t('approximate'))}
          </Text>
          {place.rejectionReason && (
            <Alert color="red" role="note" title={t('reason')}>
              {place.rejectionReason}
            </Alert>
          )}
          <DecisionButtons place={place} />
        </Stack>
      )}
    </QueryBoundary>
  );
}
