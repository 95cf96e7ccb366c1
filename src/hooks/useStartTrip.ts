import { useNavigation } from '@react-navigation/native';
import type { NewTripParams } from '../navigation/routeParams';

/** Returns the function behind New trip and Hunt here. */
export function useStartTrip(): (params?: NewTripParams) => void {
  const navigation = useNavigation();
  return (params = {}) => navigation.navigate('TripEditor', params);
}
