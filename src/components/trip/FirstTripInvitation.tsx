import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { clampToRange } from '../../domain/arithmetic';
import { DawnLandscape } from '../artwork/DawnLandscape';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { MessageState } from '../common/MessageState';
import { HorizontalStack } from '../common/Stacks';

// The height of the header, the text, the button and the tab bar.
const RESERVED_HEIGHT = 392;

export function FirstTripInvitation({ onStart }: { onStart(): void }): ReactElement {
  const frame = useSafeAreaFrame();
  return (
    <ScrollView>
      <DawnLandscape height={clampToRange(frame.height - RESERVED_HEIGHT, 176, 340)} />
      <MessageState
        title="No trips yet"
        message="Log each sit in a few taps, and Tinemark shows you which winds, spots and setups pay off."
        action={{ label: 'Log your first trip', icon: 'plus', onPress: onStart }}
      >
        <HorizontalStack style={styles.privacyNote}>
          <AppIcon icon="lock-outline" size={16} color="caption" />
          <AppText variant="caption" color="caption" style={styles.privacyText}>
            No account. Your spots stay on this phone.
          </AppText>
        </HorizontalStack>
      </MessageState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  privacyNote: { justifyContent: 'center', marginTop: 4 },
  privacyText: { flexShrink: 1 },
});
