import type { ReactElement } from 'react';
import { ScrollContent } from '../components/common/ScrollContent';
import { StackScreenLayout } from '../components/common/StackScreenLayout';
import { PreferencesSection } from '../components/settings/PreferencesSection';

export function SettingsScreen(): ReactElement {
  return (
    <StackScreenLayout title="Settings">
      <ScrollContent>
        <PreferencesSection />
      </ScrollContent>
    </StackScreenLayout>
  );
}
