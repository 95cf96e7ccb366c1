import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditorContext } from '../../context/EditorContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  const editor = use(EditorContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);
  useEffect(() => {
    if (viewRef.current) editor?.revealError(viewRef.current);
  }, [editor, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
      <AppIcon icon="alert-circle" size={18} color="error" />
      <AppText role="alert" variant="captionStrong" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
