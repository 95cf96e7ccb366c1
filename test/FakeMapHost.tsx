import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { appMessageSchema } from '../src/domain/map/mapMessages';

/** Stands in for a page that renders at once. It validates and records each message; see mapActions.ts. */
export function FakeMapHost({ ref, onMessage, onCrash }) {
  const [receivedMessages] = useState([]);
  useImperativeHandle(ref, () => ({
    postMessage: messageText => receivedMessages.push(appMessageSchema.parse(JSON.parse(messageText))),
  }));
  const loadPage = useEffectEvent(() => {
    onMessage(JSON.stringify({ type: 'ready' }));
    onMessage(JSON.stringify({ type: 'rendered' }));
  });
  useEffect(() => loadPage(), []);
  return (
    <View testID="map-host" receivedMessages={receivedMessages} onMessage={onMessage} onCrash={onCrash} />
  );
}
