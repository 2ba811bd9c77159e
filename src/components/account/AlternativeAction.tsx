import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface AlternativeActionProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** A line such as "Have an account? Sign in", below the submit button. */
export function AlternativeAction({
  question,
  label,
  onPress,
}: AlternativeActionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="textSecondary" isCentered>
        {question}
      </Text>
      <TextButton variant="secondary" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
    marginTop: -6,
  },
});
