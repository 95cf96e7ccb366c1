import { useNavigation } from '@react-navigation/native';
import type { Coordinates } from '../types/entities';

export function useShowOnMap(): (point: Coordinates, tripId?: string) => void {
  const navigation = useNavigation();
  return ({ lat, lon }, tripId) =>
    navigation.navigate('Tabs', { screen: 'Map', params: { focus: { lat, lon }, tripId } }, { pop: true });
}
