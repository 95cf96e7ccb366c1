import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorControls } from '../../context/EditorContext';
import { AppIcon } from '../common/AppIcon';
import { ListRow } from '../common/ListRow';
import { VerticalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';

interface Props {
  title: string;
  summary: string;
  isInitiallyExpanded?: boolean;
  /** Expands the section, so that the error is visible. */
  hasError?: boolean;
  children: ReactNode;
}

export function CollapsibleSection({
  title,
  summary,
  isInitiallyExpanded = false,
  hasError,
  children,
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { scrollToView } = useEditorControls();
  const sectionRef = useRef<View>(null);
  const needsScroll = useRef(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  function toggleSection(): void {
    needsScroll.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function scrollAfterExpansion(): void {
    if (needsScroll.current && sectionRef.current) scrollToView(sectionRef.current);
    needsScroll.current = false;
  }

  return (
    <View ref={sectionRef} collapsable={false}>
      <SurfaceCard isFlush>
        <ListRow
          title={title}
          subtitle={summary}
          aria-expanded={isExpanded}
          trailing={<AppIcon icon={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={toggleSection}
        />
      </SurfaceCard>
      {isExpanded && (
        <VerticalStack gap={12} onLayout={scrollAfterExpansion} style={styles.content}>
          {children}
        </VerticalStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 12 },
});
