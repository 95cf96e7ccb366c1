import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatInteger } from '../../domain/text';
import { AppText } from './AppText';

interface Props {
  value: string;
  caption: string;
  style?: StyleProp<ViewStyle>;
}

/** Figures in a wrapping HorizontalStack share its width. */
export function CaptionedFigure({ value, caption, style }: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={`${value} ${caption}`} style={[styles.figure, style]}>
      <AppText variant="figure">{value}</AppText>
      <AppText variant="caption" color="caption">
        {caption}
      </AppText>
    </View>
  );
}

export function CountFigure({ count, noun }: { count: number; noun: string }): ReactElement {
  return <CaptionedFigure value={formatInteger(count)} caption={count === 1 ? noun : `${noun}s`} />;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
