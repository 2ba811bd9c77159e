import type { ReactElement } from 'react';
import { useReplaceDescription } from '../../hooks/useReplaceDescription';
import { useTranslate } from '../../hooks/useTranslate';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';

// Not translated: these are input, and a server without an AI provider reads only English.
const EXAMPLES = [
  { icon: 'funnel-outline', description: 'Sum B where A is North' },
  { icon: 'search-outline', description: 'Look up E2 in A and return C' },
  { icon: 'git-branch-outline', description: 'If A2 is over 50 then Pass, else Fail' },
] as const;

export function ExampleList({ onSelected }: { onSelected: () => void }): ReactElement {
  const translate = useTranslate();
  const replaceDescription = useReplaceDescription();

  function selectExample(description: string): void {
    replaceDescription(description);
    onSelected();
  }

  return (
    <ListSection title={translate('convert.examples')}>
      {EXAMPLES.map(({ icon, description }) => (
        <ListRow
          key={description}
          icon={icon}
          iconColor="accent"
          label={description}
          hasChevron={false}
          onPress={() => selectExample(description)}
        />
      ))}
    </ListSection>
  );
}
