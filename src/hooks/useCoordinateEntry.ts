import { useState } from 'react';
import { parseCoordinateText } from '../domain/map/parseCoordinateText';
import type { Coordinates } from '../types/entities';

export interface CoordinateEntry {
  text: string;
  errorMessage: string | null;
  /** True while the text is more recent than any other choice of location. */
  isPending: boolean;
  changeText(text: string): void;
  /** Returns null and sets `errorMessage` when the text is invalid. */
  submitText(): Coordinates | null;
  /** Keeps the text, but lets a later choice of location take precedence. */
  supersedeText(): void;
}

export function useCoordinateEntry(): CoordinateEntry {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isPending, setIsPending] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
    setIsPending(newText.trim() !== '');
  }

  function submitText(): Coordinates | null {
    const result = parseCoordinateText(text);
    if ('coordinates' in result) return result.coordinates;
    setErrorMessage(result.errorMessage);
    return null;
  }

  function supersedeText(): void {
    setErrorMessage(null);
    setIsPending(false);
  }

  return { text, errorMessage, isPending, changeText, submitText, supersedeText };
}
