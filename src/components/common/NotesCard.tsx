import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

export function NotesCard({ notes }: { notes: string | null }): ReactNode {
  if (!notes) return null;
  return (
    <SurfaceCard title="Notes">
      <AppText selectable>{notes}</AppText>
    </SurfaceCard>
  );
}
