import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HorizontalStack } from '../common/Stacks';
import { TickLabel } from './TickLabel';

/** Labels for a chart that runs from midnight to midnight. */
export function DayAxis(): ReactElement {
  return (
    <HorizontalStack gap={0} style={styles.axis}>
      {['6 AM', 'Noon', '6 PM'].map(label => (
        <TickLabel key={label} style={styles.label}>
          {label}
        </TickLabel>
      ))}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'center' },
  label: { width: '25%' },
});
