import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { HorizontalStack, VerticalStack } from './Stacks';
import { SurfaceCard } from './SurfaceCard';

interface Props {
  title: string;
  /** Values by label. An empty value is left out, and so is a card without any. */
  facts: Record<string, string | null | false>;
}

export function FactsCard({ title, facts }: Props): ReactNode {
  const entries = Object.entries(facts).filter(([, value]) => value);
  if (entries.length === 0) return null;
  return (
    <SurfaceCard title={title}>
      <VerticalStack gap={8}>
        {entries.map(([label, value]) => (
          <HorizontalStack key={label} accessible gap={16} style={styles.row}>
            <AppText color="caption">{label}</AppText>
            <AppText variant="bodyStrong" align="right" selectable style={styles.value}>
              {value}
            </AppText>
          </HorizontalStack>
        ))}
      </VerticalStack>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  value: { flex: 1 },
});
