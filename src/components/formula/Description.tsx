import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Longer text would push the formula off the screen. */
const MAX_UNCOLLAPSED_LENGTH = 160;
const MAX_HEADING_LENGTH = 80;
const COLLAPSED_LINE_COUNT = 3;

function getTextStyle(text: string, isProminent: boolean): ComponentProps<typeof Text> {
  // A pasted formula must not compete with the checked one below it.
  if (text.startsWith('=')) return { variant: 'code', color: 'textSecondary' };
  if (isProminent && text.length <= MAX_HEADING_LENGTH) return { variant: 'heading' };
  return { variant: 'subheading', weight: 'medium' };
}

interface DescriptionProps {
  text: string;
  /** Sets a short description as the screen's heading. */
  isProminent?: boolean;
}

export function Description({ text, isProminent = false }: DescriptionProps): ReactElement {
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <Text
        selectable
        {...getTextStyle(text, isProminent)}
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isCollapsible && (
        <TextButton
          label={translate(isExpanded ? 'result.showLess' : 'result.showMore')}
          variant="secondary"
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ alignSelf: 'flex-start', marginTop: -6, marginBottom: -12 }}
        />
      )}
    </View>
  );
}
