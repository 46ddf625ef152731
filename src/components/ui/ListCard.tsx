import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card whose children are rows, with a divider between each two. */
export const ListCard = ({ children }: { children: ReactNode }): ReactNode => (
  <Card style={styles.rows}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  rows: { paddingVertical: 0, gap: 0 },
});
