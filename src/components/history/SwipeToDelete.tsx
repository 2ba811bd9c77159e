import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTranslate } from '../../hooks/useTranslate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface SwipeToDeleteProps {
  /** Swiping is disabled without it. */
  onDelete?: () => void;
  /** While `isSwiped`, the row must ignore presses: the end of a swipe can arrive as one. */
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);

  function renderDeleteAction(): ReactElement {
    return (
      <View aria-hidden={!isOpen}>
        <Touchable focusable={isOpen} onPress={onDelete} style={styles.action}>
          <Icon name="trash-outline" size={22} color="onDangerFill" />
          <Text variant="label" color="onDangerFill" maxFontSizeMultiplier={1.5}>
            {translate('history.delete')}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Swipeable
      enabled={onDelete !== undefined}
      overshootRight={false}
      rightThreshold={32}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    flex: 1,
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    backgroundColor: colors.dangerFill,
  },
}));
