import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

/** A card of full-width rows, with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.list]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  surface: {
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: `0 14px 28px ${palette.cardShadow}`,
  },
  padded: { padding: CARD_PADDING, gap: SPACING.md },
  list: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: CARD_PADDING, backgroundColor: palette.divider },
}));
