import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../common/ActionButton';
import { HorizontalStack } from '../common/Stacks';

export type EditorRouteName = 'SpotEditor' | 'SignEditor';

export function NewRecordButtons({ onPress }: { onPress(routeName: EditorRouteName): void }): ReactElement {
  return (
    <HorizontalStack style={styles.row}>
      <ActionButton
        variant="secondary"
        icon={{ game: 'deer-track' }}
        label="Add sign"
        onPress={() => onPress('SignEditor')}
        style={styles.button}
      />
      <ActionButton
        icon={{ game: 'watchtower' }}
        label="Add spot"
        onPress={() => onPress('SpotEditor')}
        style={styles.button}
      />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: 8 },
});
