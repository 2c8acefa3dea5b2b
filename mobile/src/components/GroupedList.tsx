import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, use, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { flattenSections, type ListEntry, type ListSection } from '../utils/listSections';
import { useRefreshControl } from './hooks/useRefreshControl';
import { ListHeaderContext } from './ListHeader';
import { useContentBottomPadding } from './Screen';
import { SectionHeader } from './SectionHeader';

export type { ListSection };

type Paging = { hasNextPage: boolean; isFetching: boolean; fetchNextPage: () => unknown };

type GroupedListProps<Item> = {
  /**
   * Each section is one card of rows. Memoize it when the list is long. Never derive it from
   * `useDeferredValue` or a transition: FlashList mutates its layout while rendering, and crashes
   * when React discards such a render.
   */
  sections: ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Scrolls with the list, with the usual gap between its children. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under the header when there are no rows. */
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** An infinite query, whose next page loads near the end. */
  paging?: Paging;
};

/** A virtualized list that looks like `ListGroup`s. Use it in `<Screen isScrollable={false}>`. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  onRefresh,
  paging,
}: GroupedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const screenHeader = use(ListHeaderContext);
  const entries = useMemo(() => flattenSections(sections, getKey), [sections, getKey]);

  const renderEntry = ({ item: entry }: { item: ListEntry<Item> }): ReactElement =>
    entry.type === 'header' ? (
      <View style={styles.spaced}>
        <SectionHeader title={entry.title} />
      </View>
    ) : (
      <View style={entry.isLast && styles.spaced}>
        <View
          style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}
        >
          {renderRow(entry.item)}
        </View>
      </View>
    );

  return (
    <View style={styles.list}>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        // Filtering replaces the rows; following one of them would scroll the header away.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom }}
        onEndReachedThreshold={1}
        onEndReached={() => paging?.hasNextPage && paging.fetchNextPage()}
        ListHeaderComponent={
          screenHeader || header ? (
            <View style={styles.header}>
              {screenHeader}
              {header}
            </View>
          ) : null
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <View style={styles.footer}>
            {paging?.hasNextPage && paging.isFetching && (
              <ActivityIndicator
                accessible
                accessibilityLabel={t('common.loading')}
                color={colors.primary}
              />
            )}
            {footer}
          </View>
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => {
  const outlineWidth = outline.borderWidth ?? 0;
  return {
    list: { flex: 1, marginHorizontal: -SPACING.lg },
    header: { gap: SPACING.md, paddingBottom: SPACING.md },
    footer: { gap: SPACING.md },
    spaced: { paddingBottom: SPACING.md },
    row: {
      overflow: 'hidden',
      borderTopWidth: 1,
      borderLeftWidth: outlineWidth,
      borderRightWidth: outlineWidth,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    firstRow: {
      borderTopWidth: outlineWidth,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: {
      borderBottomWidth: outlineWidth,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  };
});
