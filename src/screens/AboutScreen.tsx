import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { IconDisc } from '../components/common/IconDisc';
import { LabelledSection } from '../components/common/LabelledSection';
import { ListRow } from '../components/common/ListRow';
import { ScrollContent } from '../components/common/ScrollContent';
import { HorizontalStack, VerticalStack } from '../components/common/Stacks';
import { StackScreenLayout } from '../components/common/StackScreenLayout';
import { SurfaceCard } from '../components/common/SurfaceCard';
import { PrivacySection } from '../components/settings/PrivacySection';
import { RowGroup } from '../components/common/RowGroup';
import { RELEASE_VERSION } from '../data/releaseVersion';
import { CREDITS } from '../data/credits';

export function AboutScreen(): ReactElement {
  return (
    <StackScreenLayout title="About">
      <ScrollContent tabIndex={0}>
        <SurfaceCard isFeatured>
          <HorizontalStack gap={16}>
            <IconDisc icon={{ game: 'stag-head' }} size={64} isSolid />
            <VerticalStack fills>
              <AppText variant="display">Tinemark</AppText>
              <AppText color="onSurfaceVariant">Version {RELEASE_VERSION}</AppText>
            </VerticalStack>
          </HorizontalStack>
          <AppText>
            No account, no ads and no tracking. Your trips, photos and spots stay on this phone, and are left
            out of iCloud and Google backups, so make your own in Settings.
          </AppText>
        </SurfaceCard>
        <PrivacySection />
        <LabelledSection label="Credits and licenses">
          <RowGroup>
            {CREDITS.map(({ title, notice }) => (
              <ListRow key={title} title={title} subtitle={notice} />
            ))}
          </RowGroup>
        </LabelledSection>
      </ScrollContent>
    </StackScreenLayout>
  );
}
