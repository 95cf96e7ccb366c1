import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { QueryCardContent } from '../common/QueryCardContent';
import type { QueryState } from '../common/QueryContent';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { PATTERN_CARDS, type PatternCardId } from './patternCards';

interface Props<Data> {
  cardId: PatternCardId;
  query: QueryState<Data>;
  isEmpty(data: Data): boolean;
  children(data: Data): ReactNode;
}

/** The frame of a chart, with its loading, error and empty states. */
export function PatternCard<Data>({ cardId, query, isEmpty, children }: Props<Data>): ReactElement {
  const { title, icon, emptyMessage } = PATTERN_CARDS[cardId];
  return (
    <QueryCardContent title={title} query={query} placeholderHeight={276}>
      {data => (
        <SurfaceCard title={title}>
          {isEmpty(data) ? (
            <HorizontalStack gap={12}>
              <IconDisc icon={icon} color="sign" size={44} />
              <AppText color="onSurfaceVariant" style={styles.emptyMessage}>
                {emptyMessage}
              </AppText>
            </HorizontalStack>
          ) : (
            children(data)
          )}
        </SurfaceCard>
      )}
    </QueryCardContent>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { flex: 1 },
});
