import type { ReactElement } from 'react';
import { IconDisc } from '../components/common/IconDisc';
import { LabelledSection } from '../components/common/LabelledSection';
import { ListRow } from '../components/common/ListRow';
import { QueryContent } from '../components/common/QueryContent';
import { ScrollContent } from '../components/common/ScrollContent';
import { StackScreenLayout } from '../components/common/StackScreenLayout';
import { ProStatusCard } from '../components/pro/ProStatusCard';
import { BackupCard } from '../components/settings/BackupCard';
import { DeleteAllButton } from '../components/settings/DeleteAllButton';
import { ExportRow } from '../components/settings/ExportRow';
import { PreferencesSection } from '../components/settings/PreferencesSection';
import { RestoreRow } from '../components/settings/RestoreRow';
import { RowGroup } from '../components/common/RowGroup';
import { RELEASE_VERSION } from '../data/releaseVersion';
import type { RootScreenProps } from '../navigation/routeParams';
import { useCountRecordsQuery } from '../store/journalDataEndpoints';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const recordCountsQuery = useCountRecordsQuery();
  return (
    <StackScreenLayout title="Settings">
      <QueryContent query={recordCountsQuery}>
        {recordCounts => (
          <ScrollContent>
            <PreferencesSection />
            <LabelledSection label="Your data">
              <BackupCard recordCounts={recordCounts} />
              <RowGroup>
                <RestoreRow />
                <ExportRow />
              </RowGroup>
            </LabelledSection>
            <LabelledSection label="Tinemark">
              <ProStatusCard />
              <RowGroup>
                <ListRow
                  title="About"
                  subtitle={`Version ${RELEASE_VERSION} · Privacy and credits`}
                  leading={<IconDisc icon="information-outline" color="sign" />}
                  onPress={() => navigation.navigate('About')}
                />
              </RowGroup>
            </LabelledSection>
            <DeleteAllButton recordCounts={recordCounts} />
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}
