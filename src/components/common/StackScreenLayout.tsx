import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { NavigationBar } from './NavigationBar';
import { VerticalStack } from './Stacks';

interface Props extends ComponentProps<typeof NavigationBar> {
  children: ReactNode;
}

export function StackScreenLayout({ children, ...barProps }: Props): ReactElement {
  return (
    <VerticalStack fills>
      <NavigationBar {...barProps} />
      {children}
    </VerticalStack>
  );
}
