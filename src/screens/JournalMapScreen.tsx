import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryContent } from '../components/common/QueryContent';
import { VerticalStack } from '../components/common/Stacks';
import { JournalMap } from '../components/map/JournalMap';
import type { TabParamList, TabScreenProps } from '../navigation/routeParams';
import { useLoadMapContentQuery } from '../store/mapEndpoints';

/** The opacity of sign depends on the time at which the pins were read. */
const MAX_CONTENT_AGE_SECONDS = 3600;

export function JournalMapScreen({ navigation, route: { params } }: TabScreenProps<'Map'>): ReactElement {
  // A skipped query keeps its last data, so the hidden map stays mounted and a save does not read every pin.
  const contentQuery = useLoadMapContentQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: MAX_CONTENT_AGE_SECONDS,
  });

  // A tab keeps its params. They stop applying once the hunter opens the map from the tab bar.
  const [expiredParams, setExpiredParams] = useState<TabParamList['Map']>();
  useEffect(() => navigation.addListener('tabPress', () => setExpiredParams(params)), [navigation, params]);

  return (
    <VerticalStack fills style={styles.screen}>
      <QueryContent query={contentQuery}>
        {content => (
          <JournalMap content={content} focusParams={params === expiredParams ? undefined : params} />
        )}
      </QueryContent>
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  screen: { justifyContent: 'center' },
});
