import { useEffect, useRef, useState } from 'react';
import { useServiceContext } from '../context/ServicesContext';
import { updateUserSettings } from '../store/settingsSlice';
import type { SpeechFailure, SpeechResult } from '../types/capabilities/media';
import { useAppDispatch, useAppSelector } from './storeHooks';

export interface DictationState {
  status: 'idle' | 'listening' | SpeechFailure;
  partialTranscript: string;
  startListening(): void;
  allowOnlineRecognition(): void;
  /** Ends the recording, which delivers its transcript, or dismisses a failure. */
  stopListening(): void;
}

export function useDictation(onTranscript: (transcript: string) => void): DictationState {
  const { speechRecognizer } = useServiceContext();
  const dispatch = useAppDispatch();
  const allowsOnlineSpeech = useAppSelector(state => state.settings.allowsOnlineSpeech);
  const [status, setStatus] = useState<DictationState['status']>('idle');
  const [partialTranscript, setPartialTranscript] = useState('');
  const stopController = useRef<AbortController | null>(null);
  useEffect(() => () => stopController.current?.abort(), []);

  async function recognizeSpeech(allowsOnline: boolean): Promise<void> {
    if (stopController.current) return;
    stopController.current = new AbortController();
    setPartialTranscript('');
    setStatus('listening');
    const result = await speechRecognizer
      .recognizeSpeech({
        allowsOnline,
        stopSignal: stopController.current.signal,
        onPartialTranscript: setPartialTranscript,
      })
      .catch((): SpeechResult => ({ status: 'unavailable' }));
    stopController.current = null;
    if (result.status === 'transcribed') onTranscript(result.transcript);
    setStatus(result.status === 'transcribed' ? 'idle' : result.status);
  }

  return {
    status,
    partialTranscript,
    startListening: () => recognizeSpeech(allowsOnlineSpeech),
    allowOnlineRecognition: () => {
      dispatch(updateUserSettings({ allowsOnlineSpeech: true }));
      recognizeSpeech(true);
    },
    stopListening: () => (stopController.current ? stopController.current.abort() : setStatus('idle')),
  };
}
