import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { createStyles } from './theme';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function ListSection({ title, footnote, role, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Card role={role}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: 8 },
  divider: { height: 1, backgroundColor: colors.border },
}));
