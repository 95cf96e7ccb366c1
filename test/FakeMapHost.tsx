import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export function FakeMapHost({ ref, ...hostProps }) {
  useImperativeHandle(ref, () => ({ postMessage: () => {} }), []);
  return <View testID="map-host" {...hostProps} />;
}
