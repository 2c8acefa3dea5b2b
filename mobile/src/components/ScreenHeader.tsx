import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { ScreenTitle } from './ScreenTitle';

type ScreenHeaderProps = {
  title: string;
  caption?: string;
  actions?: ReactNode;
  hasBackButton: boolean;
  /** Gives the title a line of its own when it does not fit beside the buttons. */
  isWrapping: boolean;
};

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, caption, actions, hasBackButton, isWrapping } = props;
  const actionButtons = actions ? <View style={styles.actions}>{actions}</View> : null;
  // Otherwise the back button, the title and the actions could take three lines.
  const areActionsFirst = isWrapping && hasBackButton && actionButtons !== null;

  return (
    <View style={[styles.header, isWrapping && styles.wrappingHeader]}>
      {hasBackButton && <BackButton />}
      {areActionsFirst && <View style={styles.leadingActions}>{actionButtons}</View>}
      <View
        style={[
          isWrapping ? styles.wrappingTitles : styles.titles,
          areActionsFirst && styles.fullLine,
        ]}
      >
        {caption ? (
          <AppText variant="secondary" color="foregroundMuted">
            {caption}
          </AppText>
        ) : null}
        <ScreenTitle title={title} variant={hasBackButton ? 'screenTitle' : 'title'} />
      </View>
      {!areActionsFirst && actionButtons}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  wrappingHeader: { flexWrap: 'wrap' },
  titles: { flex: 1 },
  wrappingTitles: { flexGrow: 1, maxWidth: '100%' },
  fullLine: { width: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  leadingActions: { marginLeft: 'auto' },
});
