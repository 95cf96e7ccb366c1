import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { HorizontalStack, VerticalStack } from './Stacks';

interface Props {
  title: string;
  /** Replaces the Settings button. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function TabScreenLayout({ title, accessory, children }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <VerticalStack fills style={{ paddingTop: insets.top }}>
      <HorizontalStack gap={16} style={styles.header}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {accessory ?? (
          <IconAction
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
            style={styles.settingsButton}
          />
        )}
      </HorizontalStack>
      {children}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: GUTTER, justifyContent: 'space-between' },
  settingsButton: { marginRight: -12 },
});
