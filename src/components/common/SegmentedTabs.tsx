import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, palette, radii } from '../../theme';
import { AppText } from './AppText';
import { SELECTED_STYLE } from './ChoiceChip';
import { PressTarget } from './PressTarget';
import { HorizontalStack } from './Stacks';

interface Props<Label extends string> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect(label: NoInfer<Label>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedTabs<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
  style,
}: Props<Label>): ReactElement {
  return (
    <HorizontalStack role="tablist" gap={0} style={[styles.track, style]}>
      {labels.map(label => (
        <PressTarget
          key={label}
          role="tab"
          aria-selected={label === selectedLabel}
          onPress={() => onSelect(label)}
          style={[styles.segment, label === selectedLabel && SELECTED_STYLE]}
        >
          <AppText variant="bodyStrong" color={label === selectedLabel ? 'onSurface' : 'onSurfaceVariant'}>
            {label}
          </AppText>
        </PressTarget>
      ))}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.field, backgroundColor: palette.surface },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: palette.surface,
  },
});
