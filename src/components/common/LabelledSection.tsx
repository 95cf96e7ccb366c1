import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../theme';
import type { ButtonAction } from './ActionButton';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { HorizontalStack, VerticalStack } from './Stacks';

interface Props {
  label: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function LabelledSection({ label, action, children }: Props): ReactElement {
  return (
    <View style={action && styles.sectionWithAction}>
      <HorizontalStack style={styles.header}>
        <AppText role="heading" variant="label" color="sign" style={styles.label}>
          {label}
        </AppText>
        {action && (
          <PressTarget onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyStrong" color="primary">
              {action.label}
            </AppText>
          </PressTarget>
        )}
      </HorizontalStack>
      <VerticalStack gap={8}>{children}</VerticalStack>
    </View>
  );
}

const styles = StyleSheet.create({
  // The action's target extends into the gap above the section.
  sectionWithAction: { marginTop: -12 },
  header: { alignItems: 'flex-end' },
  label: { flex: 1, paddingTop: 4, paddingBottom: 8 },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'flex-end', paddingLeft: 24, paddingBottom: 7 },
});
