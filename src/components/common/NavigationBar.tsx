import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { HorizontalStack, VerticalStack } from './Stacks';

interface Props {
  title?: string;
  dismissal?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?(): void;
  actions?: ReactNode;
}

export function NavigationBar({ title, dismissal = 'back', onDismiss, actions }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <HorizontalStack gap={4} style={[styles.bar, { marginTop: insets.top }]}>
      <IconAction
        icon={dismissal === 'back' ? 'arrow-left' : 'close'}
        label={dismissal === 'back' ? 'Back' : 'Close'}
        onPress={onDismiss ?? navigation.goBack}
      />
      <VerticalStack fills>
        {title !== undefined && (
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </VerticalStack>
      {actions}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: 4 },
});
