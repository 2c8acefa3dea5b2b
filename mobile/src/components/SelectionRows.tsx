import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS } from '../theme';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type RowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'label' | 'icon' | 'tone' | 'leading'>;

type SwitchRowProps = RowProps & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so that it is one large target and one screen-reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]}>
            {isOn && <Icon name="checkmark" size={16} color="primary" />}
          </View>
        </View>
      }
    />
  );
}

type RadioRowProps = RowProps & { isSelected: boolean; onSelect: () => void };

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isAlwaysInline
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'foregroundMuted'}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.foregroundMuted,
    backgroundColor: colors.cardInset,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    margin: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.foregroundMuted,
  },
  thumbOn: { width: 24, height: 24, margin: 0, backgroundColor: colors.onPrimary },
}));
