import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { UserSettings } from '../../domain/userSettings';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { updateUserSettings } from '../../store/settingsSlice';
import { GUTTER } from '../../theme';
import { UNIT_SYSTEMS, type UnitSystem } from '../../types/enums';
import { AppText } from '../common/AppText';
import { SingleChoiceChips } from '../common/ChipGroups';
import { LabelledSection } from '../common/LabelledSection';
import { NoticeBanner } from '../common/NoticeBanner';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { SwitchRow } from '../common/SwitchRow';
import { RowGroup } from '../common/RowGroup';

const UNIT_EXAMPLES: Record<UnitSystem, string> = {
  imperial: '°F, mph, yd, lb',
  metric: '°C, km/h, m, kg',
};

export function PreferencesSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { units, successRule } = useAppSelector(state => state.settings);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isHarvestOnly = successRule === 'harvestOnly';

  async function saveChanges(changes: Partial<UserSettings>): Promise<void> {
    const result = await dispatch(updateUserSettings(changes));
    setHasSaveFailed(updateUserSettings.rejected.match(result));
  }

  return (
    <LabelledSection label="Preferences">
      <RowGroup>
        <HorizontalStack wraps style={styles.unitsRow}>
          <VerticalStack>
            <AppText variant="bodyStrong">Units</AppText>
            <AppText variant="caption" color="caption">
              {UNIT_EXAMPLES[units]}
            </AppText>
          </VerticalStack>
          <SingleChoiceChips
            label="Units"
            options={UNIT_SYSTEMS}
            value={units}
            onSelect={selectedUnits => saveChanges({ units: selectedUnits })}
          />
        </HorizontalStack>
        <SwitchRow
          title="Count harvests only"
          subtitle="When off, seeing your target species also counts as a success in Patterns."
          isOn={isHarvestOnly}
          onChange={isOn => saveChanges({ successRule: isOn ? 'harvestOnly' : 'harvestOrSighting' })}
        />
      </RowGroup>
      {hasSaveFailed && (
        <NoticeBanner tone="error" message="That change wasn't saved. Free up some storage and try again." />
      )}
    </LabelledSection>
  );
}

const styles = StyleSheet.create({
  unitsRow: { justifyContent: 'space-between', paddingHorizontal: GUTTER - 1, paddingVertical: 12 },
});
