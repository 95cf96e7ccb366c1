import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PIN_COLORS, PIN_KINDS, type MapPin, type PinKind } from '../../domain/map/mapMessages';
import { formatInteger } from '../../domain/text';
import { FIXED_LAYOUT_FONT_SCALE, radii } from '../../theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';
import { FLOATING_STYLE } from './floatingStyle';

interface Props {
  pins: MapPin[];
  hiddenKinds: PinKind[];
  onToggle(kind: PinKind): void;
}

export const FILTER_BAR_HEIGHT = 56;

const KIND_LABELS: Record<PinKind, string> = {
  spot: 'Spots',
  sign: 'Sign',
  sighting: 'Sightings',
  harvest: 'Harvests',
};
const FITTED_TEXT = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
};

function KindToggle({ kind, pins, hiddenKinds, onToggle }: Props & { kind: PinKind }): ReactElement {
  const countLabel = useMemo(() => formatInteger(pins.filter(pin => pin.kind === kind).length), [pins, kind]);
  const isShown = !hiddenKinds.includes(kind);
  return (
    <PressTarget
      role="checkbox"
      aria-label={`${KIND_LABELS[kind]}, ${countLabel}`}
      aria-checked={isShown}
      onPress={() => onToggle(kind)}
      style={styles.toggle}
    >
      <HorizontalStack gap={4}>
        <AppIcon
          icon={isShown ? 'check-circle' : 'circle-outline'}
          size={16}
          color={isShown ? PIN_COLORS[kind] : 'caption'}
        />
        <AppText {...FITTED_TEXT} variant="bodyStrong" color={isShown ? 'onSurface' : 'caption'}>
          {countLabel}
        </AppText>
      </HorizontalStack>
      <AppText {...FITTED_TEXT} variant="captionStrong" color={isShown ? 'onSurfaceVariant' : 'caption'}>
        {KIND_LABELS[kind]}
      </AppText>
    </PressTarget>
  );
}

/** The type filter, which is also the legend of the pin colours. */
export function PinFilterBar(props: Props): ReactElement {
  return (
    <HorizontalStack gap={0} role="group" aria-label="Pins to show" style={styles.bar}>
      {PIN_KINDS.map(kind => (
        <KindToggle key={kind} kind={kind} {...props} />
      ))}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  bar: { ...FLOATING_STYLE, height: FILTER_BAR_HEIGHT, paddingHorizontal: 4, borderRadius: radii.card },
  toggle: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
