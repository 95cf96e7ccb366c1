import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
