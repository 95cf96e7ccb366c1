import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import type { DictationState } from '../../hooks/useDictation';
import type { SpeechFailure } from '../../types/capabilities/media';
import { RangeRingEmblem } from '../artwork/RangeRingEmblem';
import { ActionButton, type ButtonAction } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { MessageSheet } from '../common/MessageSheet';
import { ModalSheet } from '../common/ModalSheet';

const FAILURE_TEXTS: Record<SpeechFailure, { title: string; message: string }> = {
  noSpeech: {
    title: "Didn't catch that",
    message: 'Hold the phone close and shield it from the wind. A whisper is enough.',
  },
  denied: {
    title: 'The microphone is off',
    message: 'Allow the microphone and speech recognition for Tinemark to speak your notes.',
  },
  unavailable: {
    title: "Voice isn't available",
    message: "This phone can't turn speech into text right now.",
  },
  needsOnlineConsent: {
    title: 'Use online speech?',
    message:
      "This phone can't transcribe on its own. Its speech service would send your voice over the internet to turn it into text. Nothing else from your journal is sent.",
  },
};

function ListeningSheet({ dictation }: { dictation: DictationState }): ReactElement {
  const { partialTranscript, stopListening } = dictation;
  return (
    <ModalSheet title="Listening…" onDismiss={stopListening}>
      <RangeRingEmblem icon="microphone" />
      <AppText
        variant="heading"
        color={partialTranscript ? 'onSurface' : 'caption'}
        align="center"
        style={styles.transcript}
      >
        {partialTranscript || 'Speak softly. Your words appear here.'}
      </AppText>
      <ActionButton label="Add to notes" icon="check" onPress={stopListening} />
    </ModalSheet>
  );
}

export function DictationSheet({ dictation }: { dictation: DictationState }): ReactNode {
  const { systemSettings } = useServiceContext();
  const { status } = dictation;
  if (status === 'idle') return null;
  if (status === 'listening') return <ListeningSheet dictation={dictation} />;

  const actions: Partial<Record<SpeechFailure, ButtonAction>> = {
    noSpeech: { label: 'Try again', icon: 'microphone', onPress: dictation.startListening },
    denied: { label: 'Open settings', onPress: systemSettings.openAppSettings },
    needsOnlineConsent: { label: 'Allow online speech', onPress: dictation.allowOnlineRecognition },
  };
  return (
    <MessageSheet
      {...FAILURE_TEXTS[status]}
      action={actions[status]}
      dismissLabel="Type instead"
      onDismiss={dictation.stopListening}
    />
  );
}

const styles = StyleSheet.create({
  transcript: { minHeight: 66 },
});
