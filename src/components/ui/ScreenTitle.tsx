import type { ReactElement } from 'react';
import { Text } from './Text';

/** The large title at the top of a tab. */
export function ScreenTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="title" style={{ marginTop: 8 }}>
      {children}
    </Text>
  );
}
