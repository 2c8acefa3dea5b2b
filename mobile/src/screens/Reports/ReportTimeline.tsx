import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useNow } from '../../components/hooks/useNow';
import { Icon } from '../../components/Icon';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { formatDateTime } from '../../utils/dateFormat';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { STATUS_APPEARANCES } from './appearance';
import { buildTimelineSteps, type HistoryEntry, type TimelineStep } from './timelineSteps';

const MARKER_SIZE = 34;

function StepMarker({ step: { status, phase } }: { step: TimelineStep }): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.marker,
        phase === 'future' && styles.futureMarker,
        status === 'rejected' && styles.rejectedMarker,
      ]}
    >
      <Icon
        name={phase === 'past' ? 'checkmark' : STATUS_APPEARANCES[status].icon}
        size={18}
        color={phase === 'future' ? 'foregroundMuted' : 'onPrimary'}
      />
    </View>
  );
}

type ReportTimelineProps = { history: HistoryEntry[]; departmentName?: string | null };

export function ReportTimeline({ history, departmentName }: ReportTimelineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const steps = buildTimelineSteps(history);

  function describeStep({ status, changedAt }: TimelineStep): string {
    if (!changedAt) {
      return t(status === 'resolved' ? 'reports.detail.willNotify' : 'reports.detail.pending');
    }
    return joinDetails(formatDateTime(changedAt, now), status === 'accepted' && departmentName);
  }

  return (
    <Card style={styles.timeline}>
      {steps.map((step, index) => {
        const title = t(`reports.statuses.${step.status}`);
        const details = describeStep(step);
        const isLast = index === steps.length - 1;
        return (
          <View
            key={step.status}
            accessible
            aria-label={joinSpokenParts(title, details, step.note)}
            style={styles.step}
          >
            <View style={styles.rail}>
              <StepMarker step={step} />
              {!isLast && <View style={[styles.line, step.phase === 'past' && styles.pastLine]} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spacedTexts]}>
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="secondary" color="foregroundMuted">
                {details}
              </AppText>
              {step.note ? (
                <View style={styles.note}>
                  <AppText variant="secondary">{step.note}</AppText>
                </View>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  timeline: { gap: 0 },
  step: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  futureMarker: { backgroundColor: colors.cardInset, ...outline },
  rejectedMarker: { backgroundColor: colors.statusError },
  line: { flex: 1, width: 3, backgroundColor: colors.divider },
  pastLine: { backgroundColor: colors.primary },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: SPACING.lg },
  note: {
    marginTop: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.cardInset,
    ...outline,
  },
}));
