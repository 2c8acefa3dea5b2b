import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/hooks/accessibility';
import { Icon, type IconName } from '../../components/Icon';
import { RADIUS, SPACING, type Tone, TONES, useTheme } from '../../theme';

type DeliveryHeaderProps = { icon: IconName; tone: Tone; title: string; message: string };

export function DeliveryHeader({ icon, tone, title, message }: DeliveryHeaderProps): ReactElement {
  const { colors, outline, isLargeText } = useTheme();
  const { content, container } = TONES[tone];
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.header, !isLargeText && styles.spaciousHeader]}>
      <View style={[styles.circle, outline, { backgroundColor: colors[container] }]}>
        <Icon name={icon} size={44} color={content} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="foregroundMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
  spaciousHeader: { paddingTop: 56, paddingHorizontal: SPACING.sm },
  circle: { padding: 20, borderRadius: RADIUS.full },
});
