import type { ComponentType } from 'react';
import type { Coordinates } from '../entities';

export interface Clock {
  getNow(): Date;
  /** Returns the device's IANA time zone. */
  getTimeZone(): string;
}

export interface PositionFix extends Coordinates {
  accuracyMeters: number;
  timestampMs: number;
}

export type PositionFailure = 'denied' | 'disabled' | 'unavailable';
export type PositionResult = { status: 'fixed'; fix: PositionFix } | { status: PositionFailure };

interface PositionRequest {
  /** When false, a missing permission yields `denied` without a system prompt. */
  canPrompt: boolean;
  timeoutMs: number;
  maximumAgeMs: number;
}

export interface PositionProvider {
  getPosition(request: PositionRequest): Promise<PositionResult>;
}

export interface NetworkMonitor {
  checkOnline(): Promise<boolean>;
}

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A wall-clock value without a zone: YYYY-MM-DD for `date`, HH:mm for `time`. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Shows the picker while mounted. */
export type DateTimePickerView = ComponentType<DateTimePickerProps>;
