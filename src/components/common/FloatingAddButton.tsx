import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, GUTTER, palette, radii } from '../../theme';
import { ActionButton, type ButtonAction } from './ActionButton';

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingAddButton(action: ButtonAction): ReactElement {
  return <ActionButton icon="plus" {...action} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    paddingHorizontal: 20,
    borderRadius: radii.round,
    boxShadow: `0 4px 16px ${applyOpacity(palette.scrim, 0.6)}`,
  },
});
