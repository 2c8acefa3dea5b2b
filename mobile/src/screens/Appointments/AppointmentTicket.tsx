import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { AppointmentRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card, ListGroup } from '../../components/Card';
import { useNow } from '../../components/hooks/useNow';
import { IconLine } from '../../components/IconLine';
import { ListRow } from '../../components/ListRow';
import { SPACING, useTheme } from '../../theme';
import { capitalizeText } from '../../utils/dateFormat';
import { joinSpokenParts, spellCharacters } from '../../utils/text';
import { isActive, isPastChangeDeadline } from './appointmentRules';
import { formatBookingCode, formatRoom, formatSlot } from './appointmentText';

type AppointmentProps = { appointment: AppointmentRead };

export function AppointmentTicket({ appointment }: AppointmentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const now = useNow();
  const { counter, start, end, status, changeDeadline } = appointment;
  const code = formatBookingCode(appointment.code);
  const minuteCount = (Date.parse(end) - Date.parse(start)) / 60_000;

  return (
    <>
      <ListGroup>
        <View>
          <View
            accessible
            aria-label={joinSpokenParts(t('appointments.code'), spellCharacters(code))}
            style={styles.stub}
          >
            <AppText variant="secondary" color="foregroundMuted" isCentered>
              {t('appointments.code')}
            </AppText>
            <AppText
              variant="display"
              color={status === 'cancelled' ? 'foregroundMuted' : 'foreground'}
              isCentered
              style={[styles.code, status === 'cancelled' && styles.cancelledCode]}
            >
              {code}
            </AppText>
          </View>
          {/* iOS draws a dashed border only when all four sides have one. */}
          <Svg width="100%" height={2}>
            <Line
              x1="0"
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.divider}
              strokeWidth={2}
              strokeDasharray="6 5"
            />
          </Svg>
          <ListRow
            icon="calendar"
            title={capitalizeText(formatSlot(start, 'long'))}
            subtitle={t('appointments.duration', { count: minuteCount })}
          />
        </View>
        <ListRow icon="business" title={counter.name} subtitle={formatRoom(counter)} />
      </ListGroup>
      {isActive(appointment, now) && (
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {isPastChangeDeadline(appointment, now)
            ? t('appointments.deadlinePassed')
            : t('appointments.deadline', { time: formatSlot(changeDeadline, 'short') })}
        </AppText>
      )}
    </>
  );
}

export function BringCard({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();

  if (!text) return null;

  return (
    <Card accessible aria-label={joinSpokenParts(t('appointments.bring'), text)}>
      <IconLine icon="document-text-outline" color="primary" variant="rowTitle">
        <AppText variant="rowTitle">{t('appointments.bring')}</AppText>
      </IconLine>
      <AppText variant="secondary" color="foregroundMuted">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  stub: { gap: 2, paddingVertical: SPACING.lg + SPACING.xs, paddingHorizontal: SPACING.sm },
  code: { letterSpacing: 3 },
  cancelledCode: { textDecorationLine: 'line-through' },
});
