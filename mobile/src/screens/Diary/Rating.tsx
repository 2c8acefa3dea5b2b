import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme';

const STARS = [1, 2, 3, 4, 5];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'primary' : 'foregroundMuted'}
    />
  );
}

export function RatingStars({ rating }: { rating: number }): ReactElement {
  return (
    <View style={styles.stars}>
      {STARS.map((star) => (
        <Star key={star} isFilled={star <= rating} size={16} />
      ))}
    </View>
  );
}

type RatingInputProps = { rating: number | null; onChange: (rating: number | null) => void };

/** One adjustable control for a screen reader. Tapping the current rating clears it. */
export function RatingInput({ rating, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  const starCount = rating ?? 0;

  const selectStarCount = (count: number): void => {
    playSelectionHaptic();
    onChange(count < 1 ? null : Math.min(count, STARS.length));
  };
  const adjustRating = ({ nativeEvent }: AccessibilityActionEvent): void =>
    selectStarCount(starCount + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('diary.rating')}
      aria-valuetext={rating ? t('diary.stars', { count: rating }) : t('diary.notRated')}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustRating}
      style={styles.input}
    >
      {STARS.map((star) => (
        <Touchable
          key={star}
          label={t('diary.stars', { count: star })}
          accessible={false}
          importantForAccessibility="no"
          onPress={() => selectStarCount(star === rating ? 0 : star)}
          style={styles.starButton}
        >
          <Star isFilled={star <= starCount} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2, marginVertical: 2 },
  input: { flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACING.xs },
  starButton: { flex: 1, maxWidth: 56, alignItems: 'center', justifyContent: 'center' },
});
