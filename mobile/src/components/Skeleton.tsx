import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { createStyles, RADIUS, SPACING } from '../theme';
import { Card, ListGroup } from './Card';

const TEXT_LINE_WIDTHS = ['96%', '88%', '100%', '92%', '84%', '98%', '55%'] as const;

type SkeletonBlockProps = { height: number; width?: DimensionValue };

export function SkeletonBlock({ height, width = '100%' }: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  const borderRadius = Math.min(height / 3, RADIUS.card);
  return <View style={[styles.block, { height, width, borderRadius }]} />;
}

/** Makes placeholder shapes one "Loading" stop for a screen reader. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {children}
    </View>
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();

  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock height={44} width={44} />
          <View style={styles.lines}>
            <SkeletonBlock height={14} width={index % 2 ? '60%' : '85%'} />
            <SkeletonBlock height={12} width="40%" />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={160} />
      <SkeletonBlock height={28} width="70%" />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} width="80%" />
    </Skeleton>
  );
}

export function TextSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={26} width="40%" />
      <Card>
        {TEXT_LINE_WIDTHS.map((width) => (
          <SkeletonBlock key={width} height={14} width={width} />
        ))}
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors, outline, isHighContrast }) => ({
  skeleton: { gap: SPACING.md },
  block: {
    backgroundColor: isHighContrast ? colors.card : colors.divider,
    opacity: 0.7,
    ...outline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
}));
