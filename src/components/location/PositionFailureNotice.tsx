import type { ReactNode } from 'react';
import { useServiceContext } from '../../context/ServicesContext';
import type { PositionStatus } from '../../hooks/usePositionRequest';
import type { ButtonAction } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';

interface Props {
  status: PositionStatus;
  onRetry(): void;
  /** A way to go on without a position. */
  alternativeAction: ButtonAction;
}

const FAILURE_MESSAGES: Partial<Record<PositionStatus, string>> = {
  denied: "Tinemark isn't allowed to use your location.",
  disabled: 'Location is turned off on this phone.',
  unavailable: "Couldn't get a GPS fix. Open sky helps.",
};

/** Renders nothing unless `status` is a failure. */
export function PositionFailureNotice({ status, onRetry, alternativeAction }: Props): ReactNode {
  const { systemSettings } = useServiceContext();
  const message = FAILURE_MESSAGES[status];
  if (!message) return null;
  const recoveryAction =
    status === 'denied'
      ? { label: 'Open settings', onPress: systemSettings.openAppSettings }
      : { label: 'Try again', onPress: onRetry };
  return (
    <NoticeBanner icon="crosshairs-off" message={message} actions={[recoveryAction, alternativeAction]} />
  );
}
