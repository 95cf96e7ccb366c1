import type { ReactElement } from 'react';
import { DawnLandscape } from '../components/artwork/DawnLandscape';
import { AppText } from '../components/common/AppText';
import { CenteredScreenLayout } from '../components/common/CenteredScreenLayout';

export function StartupScreen(): ReactElement {
  return (
    <CenteredScreenLayout>
      <DawnLandscape height={280} />
      <AppText variant="hero" align="center">
        Tinemark
      </AppText>
      <AppText color="caption" align="center">
        Opening your journal…
      </AppText>
    </CenteredScreenLayout>
  );
}
