import { useNavigation } from '@react-navigation/native';
import { formatGroupTitle } from '../domain/patterns/groupLabels';
import type { PatternDimension, PatternGroup, PatternScope } from '../types/patterns';

/** Returns a function that opens the list of the trips behind a group's rate. */
export function useOpenGroupTrips(
  scope: PatternScope,
): (dimension: PatternDimension, group: PatternGroup) => void {
  const navigation = useNavigation();
  return (dimension, group) =>
    navigation.navigate('PatternTrips', {
      title: formatGroupTitle(dimension, group),
      scope,
      dimension,
      key: group.key,
    });
}
