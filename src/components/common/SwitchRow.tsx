import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../theme';
import { SELECTED_STYLE } from './ChoiceChip';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it can be pressed with a glove. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surfaceVariant,
  },
  trackOn: { ...SELECTED_STYLE, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: palette.caption },
  thumbOn: { backgroundColor: palette.onSurface },
});
