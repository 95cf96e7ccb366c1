import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCoordinateEntry } from '../../hooks/useCoordinateEntry';
import { useJournalMap } from '../../hooks/useJournalMap';
import { useOpenPinRecord } from '../../hooks/useOpenPinRecord';
import type { TabParamList } from '../../navigation/routeParams';
import type { MapContent } from '../../services/mapService';
import { GUTTER } from '../../theme';
import { VerticalStack } from '../common/Stacks';
import { CoordinateField } from './CoordinateField';
import { DroppedPinCard } from './DroppedPinCard';
import { SCALE_BAR_CLEARANCE } from './floatingStyle';
import { JournalMapPanel } from './JournalMapPanel';
import { MapFallback } from './MapFallback';
import { MapSurface } from './MapSurface';
import { MapWindControl } from './MapWindControl';
import { FILTER_BAR_HEIGHT, PinFilterBar } from './PinFilterBar';

interface Props {
  content: MapContent;
  focusParams: TabParamList['Map'];
}

const CONTROL_GAP = 8;

export function JournalMap({ content, focusParams }: Props): ReactElement {
  const topPadding = useSafeAreaInsets().top + CONTROL_GAP;
  const [panelHeight, setPanelHeight] = useState(0);
  const map = useJournalMap(content, focusParams, {
    top: topPadding + FILTER_BAR_HEIGHT,
    bottom: SCALE_BAR_CLEARANCE + panelHeight,
  });
  const entry = useCoordinateEntry();
  const openPinRecord = useOpenPinRecord();
  const { bridge } = map;
  const filterBar = (
    <PinFilterBar pins={content.pins} hiddenKinds={map.hiddenKinds} onToggle={map.toggleKind} />
  );

  if (bridge.failure) {
    return (
      <VerticalStack fills gap={12} style={{ paddingTop: topPadding }}>
        <View style={styles.padded}>{filterBar}</View>
        <MapFallback
          failure={bridge.failure}
          listLabel="Your pins"
          pins={map.visiblePins}
          onPinPress={openPinRecord}
          onReload={bridge.reloadPage}
        >
          <CoordinateField entry={entry} onSubmit={map.dropPinAt} />
          {map.droppedPin && <DroppedPinCard point={map.droppedPin} onDismiss={map.clearSelection} />}
        </MapFallback>
      </VerticalStack>
    );
  }
  return (
    <VerticalStack fills>
      <MapSurface bridge={bridge} />
      <VerticalStack gap={CONTROL_GAP} style={[styles.padded, { marginTop: topPadding }]}>
        {filterBar}
        {bridge.isRendered && map.hasRings && (
          <MapWindControl wind={map.wind} manualWindDir={map.manualWindDir} onChange={map.setManualWindDir} />
        )}
      </VerticalStack>
      {bridge.isRendered && (
        <VerticalStack
          gap={CONTROL_GAP}
          onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
          style={[styles.padded, styles.panel]}
        >
          <JournalMapPanel map={map} hasPins={content.pins.length > 0} />
        </VerticalStack>
      )}
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  panel: { position: 'absolute', left: 0, right: 0, bottom: SCALE_BAR_CLEARANCE },
});
