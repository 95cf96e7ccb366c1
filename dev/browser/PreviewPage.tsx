import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { palette } from '../../src/theme';
import type { Scenario } from '../scenario';
import { ScenarioPanel } from './ScenarioPanel';

const MIN_FRAMED_WINDOW_WIDTH = 760;
const FRAME_SIZE = { width: 390, height: 844 };
const FRAME_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Shows only the app at phone width; in a wider window, a phone frame beside the scenario panel. */
export function PreviewPage({
  scenario,
  children,
}: {
  scenario: Scenario;
  children: ReactNode;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View style={[styles.fill, isFramed && styles.page]}>
      <View testID="phone" style={isFramed ? styles.frame : styles.fill}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, ...(isFramed ? FRAME_SIZE : { width, height }) }}>
          <SafeAreaInsetsContext value={isFramed ? FRAME_INSETS : NO_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {isFramed && <ScenarioPanel scenario={scenario} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    overflow: 'scroll',
    backgroundColor: palette.scrim,
  },
  frame: {
    ...FRAME_SIZE,
    marginVertical: 'auto',
    overflow: 'hidden',
    borderRadius: 44,
    boxShadow: `0 0 0 1px ${palette.outlineVariant}`,
  },
});
