import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { createStyles } from '../../theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its rows. */
export function DividedCard({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().card}>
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
}

const useStyles = createStyles(palette => ({
  divider: { height: 1, backgroundColor: palette.outline },
  card: { paddingVertical: 0 },
}));
