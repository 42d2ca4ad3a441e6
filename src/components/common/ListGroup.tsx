import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Card } from './Card';

export interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a line between each pair. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  separator: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.hairline },
});
