import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import type { SharedPlaceRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { TextButton } from '../../components/Button';
import { CoverImage } from '../../components/CoverImage';
import { confirmAction } from '../../components/Dialog';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { formatRelativeDay } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { deleteSharedPlace } from './sharedPlaceRequests';

const STATUS_APPEARANCES = {
  pending: { icon: 'time', tone: 'info' },
  approved: { icon: 'checkmark-circle', tone: 'primary' },
  rejected: { icon: 'close-circle', tone: 'error' },
} as const;

type SharedPlaceCardProps = { place: SharedPlaceRead; now: Date };

export function SharedPlaceCard({ place, now }: SharedPlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const deletion = useMutation({
    mutationFn: deleteSharedPlace,
    onSuccess: () => showSuccessToast(t('sharedPlaces.deleted')),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  const { name, rejectionReason: reason } = place;
  const status = t(`sharedPlaces.statuses.${place.status}`);
  const details = joinDetails(
    place.address,
    formatRelativeDay(getDistrictDay(place.createdAt), now, 'dayMonth'),
  );
  const pendingNote = place.status === 'pending' && t('sharedPlaces.pendingNote');
  const note = reason ? t('sharedPlaces.reason', { reason }) : pendingNote;

  async function confirmDeletion(): Promise<void> {
    if (deletion.isPending) return;
    const isConfirmed = await confirmAction({
      title: t('sharedPlaces.deleteTitle', { name }),
      message: t('sharedPlaces.deleteMessage'),
      confirmTitle: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(place.id);
  }

  return (
    <View style={[styles.card, deletion.isPending && styles.deleting]}>
      <View
        accessible
        aria-label={joinSpokenParts(name, status, note, details, place.description)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <CoverImage
            imageUrl={place.thumbnailUrl}
            artwork={{ icon: 'star', palette: 'purple' }}
            iconSize={26}
            style={styles.photo}
          />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{name}</AppText>
            <AppText variant="secondary" color="foregroundMuted">
              {details}
            </AppText>
            <AppText variant="secondary" numberOfLines={3}>
              {place.description}
            </AppText>
          </View>
        </View>
        {note ? (
          <AppText variant="secondary" style={styles.note}>
            {note}
          </AppText>
        ) : null}
      </View>
      <View style={styles.footer}>
        <View aria-hidden style={styles.status}>
          <Badge title={status} {...STATUS_APPEARANCES[place.status]} />
        </View>
        <TextButton
          title={t('common.delete')}
          label={t('sharedPlaces.deleteLabel', { name })}
          color="statusError"
          onPress={confirmDeletion}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  card: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm },
  status: { maxWidth: '100%', paddingVertical: SPACING.sm },
  deleting: { opacity: 0.5 },
  content: { gap: SPACING.md },
  summary: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.md },
  photo: { width: 76, height: 76, borderRadius: RADIUS.tile },
  texts: { gap: 2, ...(!isLargeText && { flex: 1 }) },
  note: {
    overflow: 'hidden',
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.cardInset,
    ...outline,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
