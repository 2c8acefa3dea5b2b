import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CoverImage } from '../../components/CoverImage';
import { useNow } from '../../components/hooks/useNow';
import { Icon, type IconName } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import {
  PLACE_APPEARANCES,
  WASTE_APPEARANCES,
  WASTE_TYPES,
} from '../../components/places/placeAppearance';
import { formatPlaceHours } from '../../components/places/placeText';
import { ReminderButton } from '../../components/ReminderButton';
import { createContainerTarget } from '../../sync/reminders';
import { RADIUS, SPACING } from '../../theme';

type FactProps = { icon: IconName; label: string; text: string | null };

function Fact({ icon, label, text }: FactProps): ReactElement | null {
  if (!text) return null;

  return (
    <IconLine accessible aria-label={`${label}: ${text}`} icon={icon}>
      <AppText variant="secondary" color="foregroundMuted">
        {text}
      </AppText>
    </IconLine>
  );
}

/** What the map's sheet and the detail screen both say under a place's name. */
export function PlaceDetails({ place }: { place: PlaceRead }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const wasteTypes = WASTE_TYPES.filter((wasteType) => place.wasteTypes.includes(wasteType));

  return (
    <>
      {place.photoUrl ? (
        <CoverImage
          imageUrl={place.photoUrl}
          description={place.photoDescription}
          artwork={{ icon: PLACE_APPEARANCES[place.type].icon, palette: 'purple' }}
          style={styles.photo}
        />
      ) : null}
      {place.description ? <AppText>{place.description}</AppText> : null}
      {wasteTypes.length > 0 && (
        <View style={styles.badges}>
          {wasteTypes.map((wasteType) => (
            <Badge
              key={wasteType}
              title={t(`map.wasteTypes.${wasteType}`)}
              {...WASTE_APPEARANCES[wasteType]}
            />
          ))}
        </View>
      )}
      <Fact icon="time-outline" label={t('map.hours')} text={formatPlaceHours(place, now)} />
      <Fact icon="trash-outline" label={t('map.waste')} text={place.wasteDescription} />
      <Fact icon="accessibility-outline" label={t('map.access')} text={place.accessNotes} />
      <Fact
        icon="locate-outline"
        label={t('map.position')}
        text={place.isApproximate ? t('map.approximate') : null}
      />
      {place.type === 'large_container' && (
        <View style={styles.reminder}>
          <Icon name="notifications-outline" size={18} color="primary" />
          <ReminderButton variant="inline" target={createContainerTarget(place)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 130, borderRadius: RADIUS.field },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
});
