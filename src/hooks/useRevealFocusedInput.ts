import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the label above the input in view. */
const LABEL_HEIGHT = 32;

/** iOS does not scroll to the focused input when the keyboard shrinks a scroll view. */
export function useRevealFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;

      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - LABEL_HEIGHT, 0) }),
      );
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}
