import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import {
  formatPlaceWaste,
  formatPlaceWindow,
  formatWindowWithinDay,
} from '../../components/places/placeText';
import { ReminderButton } from '../../components/ReminderButton';
import { createContainerTarget } from '../../sync/reminders';
import { createStyles, SPACING } from '../../theme';
import { getDistanceMeters, type Position } from '../../utils/distance';
import { formatDistance } from '../../utils/positionFormat';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { getStartTime } from './containerSchedule';

type ContainerRowProps = { container: PlaceRead; origin: Position; now: Date };

export function ContainerRow({ container, origin, now }: ContainerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const datedWindow = formatPlaceWindow(container, now);
  const distance = formatDistance(getDistanceMeters(origin, container));
  const waste = formatPlaceWaste(container);

  return (
    <View style={styles.row}>
      <ListRow
        title={container.name}
        subtitle={joinDetails(formatWindowWithinDay(container) ?? datedWindow, distance)}
        label={joinSpokenParts(container.name, datedWindow, waste, distance)}
        trailing={<View />}
        onPress={() => navigation.navigate('PlaceDetail', { id: container.id })}
        style={styles.details}
      >
        {waste ? (
          <AppText variant="secondary" color="foregroundMuted">
            {waste}
          </AppText>
        ) : null}
      </ListRow>
      <View style={styles.action}>
        {getStartTime(container) <= now.getTime() ? (
          <Badge icon="checkmark-circle" title={t('containers.inPlace')} />
        ) : (
          <ReminderButton variant="inline" target={createContainerTarget(container)} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center' },
  details: isLargeText ? {} : { flex: 1, paddingRight: 0 },
  action: isLargeText
    ? { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }
    : { maxWidth: '45%', paddingRight: SPACING.lg },
}));
