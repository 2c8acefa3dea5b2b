import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LifeSituationRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { IconTile } from '../../components/Tiles';
import { createStyles, SPACING, useTheme } from '../../theme';
import { joinSpokenParts } from '../../utils/text';
import { SITUATION_TILES } from './SituationRow';

export function CategoryGrid({ situations }: { situations: LifeSituationRead[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const categories = [...new Set(situations.map(({ category }) => category))];

  return (
    <View style={styles.grid}>
      {categories.map((category) => {
        const guides = situations.filter((situation) => situation.category === category);
        const guideCount = t('situations.guideCount', { count: guides.length });
        return (
          <TouchableCard
            key={category}
            label={joinSpokenParts(category, guideCount)}
            onPress={() => navigation.navigate('SituationCategory', { category })}
            style={styles.card}
          >
            {!isLargeText && <IconTile {...SITUATION_TILES[guides[0]?.icon ?? 'other']} />}
            <View>
              <AppText variant="rowTitle">{category}</AppText>
              <AppText variant="secondary" color="foregroundMuted">
                {guideCount}
              </AppText>
            </View>
          </TouchableCard>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
}));
