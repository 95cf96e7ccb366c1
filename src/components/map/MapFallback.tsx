import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { JournalPin } from '../../domain/map/journalPins';
import type { MapFailure } from '../../hooks/useMapBridge';
import { GUTTER } from '../../theme';
import { LabelledSection } from '../common/LabelledSection';
import { NoticeBanner } from '../common/NoticeBanner';
import { VerticalStack } from '../common/Stacks';
import { PinRow } from './PinRow';

interface Props {
  failure: MapFailure;
  listLabel: string;
  pins: JournalPin[];
  onPinPress(pin: JournalPin): void;
  onReload(): void;
  /** Sits between the notice and the list. */
  children?: ReactNode;
}

const FAILURE_MESSAGES: Record<MapFailure, string> = {
  webGlUnavailable:
    "This phone can't draw the map. On an iPhone, Lockdown Mode can be the cause. Your pins and coordinates still work.",
  crashed: 'The map stopped working. Your journal is safe, and your pins and coordinates still work.',
};

/** Replaces a map that cannot be drawn with a list of its pins. */
export function MapFallback({
  failure,
  listLabel,
  pins,
  onPinPress,
  onReload,
  children,
}: Props): ReactElement {
  return (
    <FlashList
      data={pins}
      keyExtractor={pin => pin.id}
      renderItem={({ item }) => <PinRow pin={item} onPress={onPinPress} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <VerticalStack gap={12} style={styles.header}>
          <NoticeBanner
            icon="map-marker-off-outline"
            message={FAILURE_MESSAGES[failure]}
            actions={[{ label: 'Reload map', onPress: onReload }]}
          />
          {children}
          {pins.length > 0 && <LabelledSection label={listLabel} />}
        </VerticalStack>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
});
