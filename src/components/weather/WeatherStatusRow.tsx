import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '../../theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { HorizontalStack, VerticalStack } from '../common/Stacks';

interface Props {
  title: string;
  description?: string;
  isBusy?: boolean;
}

/** Takes the place of WeatherReadings when there is no observation. */
export function WeatherStatusRow({ title, description, isBusy }: Props): ReactElement {
  return (
    <HorizontalStack gap={12} aria-live="polite" style={styles.row}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.weather} style={styles.spinner} />
      ) : (
        <AppIcon icon="cloud-off-outline" size={32} color="weather" />
      )}
      <VerticalStack fills>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="caption">
            {description}
          </AppText>
        )}
      </VerticalStack>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  spinner: { width: 32 },
});
