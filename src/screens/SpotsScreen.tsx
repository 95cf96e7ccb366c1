import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedTabs } from '../components/common/SegmentedTabs';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { ScoutingList } from '../components/spot/ScoutingList';
import { SpotList } from '../components/spot/SpotList';
import { GUTTER } from '../theme';

const SEGMENTS = ['My spots', 'Scouting'] as const;

export function SpotsScreen(): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('My spots');
  return (
    <TabScreenLayout title="Spots">
      <SegmentedTabs
        labels={SEGMENTS}
        selectedLabel={segment}
        onSelect={setSegment}
        style={styles.segments}
      />
      {segment === 'Scouting' ? <ScoutingList /> : <SpotList />}
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: 12 },
});
