import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function FormulaSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={60} height={24} />
      <SkeletonBlock width="88%" height={18} />
      <SkeletonBlock width="52%" height={18} />
      <SkeletonBlock height={116} />
      <SkeletonBlock width="74%" />
    </Skeleton>
  );
}
