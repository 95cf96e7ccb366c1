import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EIGHTH_GLYPHS } from '../../domain/units/measurementLabels';
import { palette, radii } from '../../theme';
import { AppText } from '../common/AppText';
import { ModalSheet } from '../common/ModalSheet';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';

interface Props {
  title: string;
  wholeText: string;
  /** `glyph` is empty for a whole number. */
  onSelect(glyph: string): void;
  onDismiss(): void;
}

export function EighthsSheet({ title, wholeText, onSelect, onDismiss }: Props): ReactElement {
  function selectGlyph(glyph: string): void {
    onSelect(glyph);
    onDismiss();
  }
  return (
    <ModalSheet title={title} onDismiss={onDismiss}>
      <HorizontalStack wraps>
        {['', ...EIGHTH_GLYPHS].map(glyph => (
          <PressTarget key={glyph} onPress={() => selectGlyph(glyph)} style={styles.key}>
            <AppText variant="title">{`${wholeText} ${glyph}`.trim() || 'None'}</AppText>
          </PressTarget>
        ))}
      </HorizontalStack>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  key: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: palette.surfaceVariant,
  },
});
