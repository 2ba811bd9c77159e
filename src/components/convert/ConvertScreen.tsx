import { useIsFocused } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useTranslate } from '../../hooks/useTranslate';
import { openSheetChanged, selectOpenSheet } from '../../redux/convertSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectHasSession } from '../../redux/sessionSlice';
import { ColumnsSheet } from '../columns/ColumnsSheet';
import { BrandHeader } from '../ui/BrandHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';
import { ConvertButton } from './ConvertButton';
import { ConvertNotice } from './ConvertNotice';
import { DescriptionCard } from './DescriptionCard';
import { ExampleList } from './ExampleList';
import { KeyboardBar } from './KeyboardBar';
import { LimitSheet } from './LimitSheet';
import { TargetPicker } from './TargetPicker';
import { UpgradeBadge } from './UpgradeBadge';
import { UsageNote } from './UsageNote';

/** Room below the caret for the description card's toolbar and the keyboard bar. */
const KEYBOARD_OFFSET = 140;

export function ConvertScreen(): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isFocused = useIsFocused();
  const hasSession = useAppSelector(selectHasSession);
  const openSheet = useAppSelector((state) => (isFocused ? selectOpenSheet(state) : null));
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible) && isFocused && !openSheet;

  function closeSheet(): void {
    dispatch(openSheetChanged(null));
  }

  return (
    <>
      <ScrollScreen isTab scrollRef={scrollRef} keyboardOffset={KEYBOARD_OFFSET}>
        <View style={styles.header}>
          <BrandHeader action={<UpgradeBadge />} />
          <Text role="heading" variant="title">
            {translate('convert.title')}
          </Text>
        </View>
        <TargetPicker />
        <DescriptionCard />
        <ConvertNotice />
        <View style={styles.submission}>
          {!isTyping && <ConvertButton />}
          <UsageNote />
        </View>
        <ExampleList onSelected={() => scrollRef.current?.scrollTo({ y: 0 })} />
      </ScrollScreen>
      {isTyping && (
        <KeyboardBar>
          <ConvertButton />
        </KeyboardBar>
      )}
      {/* The key discards an unsaved header row when the session ends. */}
      <ColumnsSheet
        key={String(hasSession)}
        isVisible={openSheet === 'columns'}
        onClose={closeSheet}
      />
      <LimitSheet isVisible={openSheet === 'limit'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  submission: { gap: 12 },
});
