import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme';

/**
 * In large text, a header and banners pinned above a list would leave it no room. `Screen` then
 * passes them through this context, and the list renders them as its first content.
 */
export const ListHeaderContext = createContext<ReactNode>(undefined);

type WithListHeaderProps = { header: ReactNode; children: ReactNode };

/** Pins `header` above the list in `children`. In large text, it scrolls with that list. */
export function WithListHeader({ header, children }: WithListHeaderProps): ReactElement {
  const outerHeader = use(ListHeaderContext);
  const scrollingHeader = outerHeader && (
    <>
      {outerHeader}
      {header}
    </>
  );

  return (
    <ListHeaderContext value={scrollingHeader}>
      {!scrollingHeader && header}
      {children}
    </ListHeaderContext>
  );
}

/** Wraps what is shown instead of a list, such as its skeleton, so that the header stays. */
export function ListReplacement({ children }: { children: ReactNode }): ReactElement {
  const scrollingHeader = use(ListHeaderContext);
  if (!scrollingHeader) return <>{children}</>;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {scrollingHeader}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
