import type { ReactElement } from 'react';
import type { Finding } from '../../domain/patterns/findings';
import { AppText } from '../common/AppText';

export function FindingSentence({ headline, evidence }: Finding): ReactElement {
  return (
    <AppText color="caption">
      <AppText variant="bodyStrong">{headline}:</AppText> {evidence}
    </AppText>
  );
}
