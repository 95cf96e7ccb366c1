import { useNavigation } from '@react-navigation/native';
import type { MapPin } from '../domain/map/mapMessages';

export function useOpenPinRecord(): (pin: MapPin) => void {
  const navigation = useNavigation();
  return ({ id, kind }) => {
    switch (kind) {
      case 'spot':
        return navigation.navigate('SpotDetail', { spotId: id });
      case 'sign':
        return navigation.navigate('SignDetail', { signId: id });
      case 'sighting':
        return navigation.navigate('SightingDetail', { sightingId: id });
      case 'harvest':
        return navigation.navigate('HarvestDetail', { harvestId: id });
    }
  };
}
