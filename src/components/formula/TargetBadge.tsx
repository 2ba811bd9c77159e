import type { ReactElement } from 'react';
import type { Target } from '../../services/api/schema';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/theme';
import { TARGET_NAMES } from './programs';

const TARGET_TONES: Record<Target, Tone> = { excel: 'accent', sheets: 'blue', numbers: 'orange' };

export function TargetBadge({ target }: { target: Target }): ReactElement {
  return <Badge label={TARGET_NAMES[target]} tone={TARGET_TONES[target]} />;
}
