import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Longer text would push the formula off the screen. */
const MAX_UNCOLLAPSED_LENGTH = 160;
const MAX_HEADING_LENGTH = 80;
const COLLAPSED_LINE_COUNT = 3;

interface DescriptionProps {
  text: string;
  /** Sets a short description as the screen's heading. */
  isProminent?: boolean;
}

export function Description({ text, isProminent = false }: DescriptionProps): ReactElement {
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  const isHeading = isProminent && text.length <= MAX_HEADING_LENGTH;

  return (
    <View>
      <Text
        selectable
        variant={isHeading ? 'heading' : 'subheading'}
        weight={isHeading ? 'bold' : 'medium'}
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
