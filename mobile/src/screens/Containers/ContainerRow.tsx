import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import {
  formatPlaceWaste,
  formatPlaceWindow,
  formatWindowWithinDay,
} from '../../components/places/placeText';
import { ReminderButton } from '../../components/ReminderButton';
import { RowWithAction } from '../../components/RowWithAction';
import { createContainerTarget } from '../../sync/reminders';
import { getDistanceMeters, type Position } from '../../utils/distance';
import { formatDistance } from '../../utils/positionFormat';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { getStartTime } from './containerSchedule';

type ContainerRowProps = { container: PlaceRead; origin: Position; now: Date };

export function ContainerRow({ container, origin, now }: ContainerRowProps): ReactElement {
  const { t } = useTranslation();

  const navigation = useNavigation();
  const datedWindow = formatPlaceWindow(container, now);
  const distance = formatDistance(getDistanceMeters(origin, container));
  const waste = formatPlaceWaste(container);

  return (
    <RowWithAction
      title={container.name}
      subtitle={joinDetails(formatWindowWithinDay(container) ?? datedWindow, distance)}
      label={joinSpokenParts(container.name, datedWindow, waste, distance)}

      onPress={() => navigation.navigate('PlaceDetail', { id: container.id })}
      action={
        getStartTime(container) <= now.getTime() ? (
          <Badge icon="checkmark-circle" title={t('containers.inPlace')} />
        ) : (
          <ReminderButton variant="inline" target={createContainerTarget(container)} />
        )
      }
    >
      {waste ? (
        <AppText variant="secondary" color="foregroundMuted">
          {waste}
        </AppText>
      ) : null}
    </RowWithAction>
  );
}
