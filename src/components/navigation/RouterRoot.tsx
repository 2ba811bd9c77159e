import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// Separate from registerApp, so that Fast Refresh does not register the root again.
export function RouterRoot(): ReactElement {
  return <ExpoRoot context={require.context('../../app', true, /\.tsx$/)} />;
}
