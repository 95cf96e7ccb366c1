import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme';
import { NavigationBar } from './NavigationBar';
import { ScrollContent } from './ScrollContent';
import { VerticalStack } from './Stacks';

interface Props extends ComponentProps<typeof NavigationBar> {
  /** The scroll offset from which the bar is opaque and shows `title`. */
  collapseOffset: number;
  children: ReactNode;
}

/** Content that starts at the top of the screen, under a transparent navigation bar. */
export function HeroScrollLayout({ title, collapseOffset, children, ...barProps }: Props): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <VerticalStack fills>
      <View style={[styles.bar, isCollapsed && styles.collapsedBar]}>
        <NavigationBar title={isCollapsed ? title : undefined} {...barProps} />
      </View>
      <ScrollContent
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
      >
        {children}
      </ScrollContent>
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  collapsedBar: { backgroundColor: palette.background },
});
