import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createStyleHook, radius, spacing } from '../../theme';
import { Text } from '../display/Text';
import { Column, Row } from './Stack';

export const CARD_PADDING = 14;

export function Card({ style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom, styles.padded, style]} {...props} />
  );
}

/** With large text, a `trailing` that is wider than an icon wraps below the subtitle. */
export function CardHeader({ leading, title, subtitle, trailing }) {
  const styles = useStyles();
  const gap = useIsNarrowWindow() ? 'sm' : 'md';
  const isLargeText = useIsLargeText();
  return (
    <Row gap={gap}>
      {leading}
      <Row gap={isLargeText ? 'xs' : gap} isWrapping={isLargeText} style={styles.headerContent}>
        <Column isFlexible style={isLargeText && styles.largeHeaderTexts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </Column>
        {trailing}
      </Row>
    </Row>
  );
}

/** A card of ListRows, with a divider between them. */
export function RowGroup({ children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of one ListRow, with `children` below it and outside its touch target. */
export function RowCard({ row, gap = 'sm', children }) {
  const styles = useStyles();
  return (
    <RowGroup>
      <Column>
        {row}
        <Column gap={gap} style={styles.belowRow}>
          {children}
        </Column>
      </Column>
    </RowGroup>
  );
}

/** One row of a RowGroup, for a virtualized list that renders each row on its own. */
export function RowGroupCell({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider bold style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sides: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: { padding: CARD_PADDING, gap: spacing.md },
  headerContent: { flex: 1 },
  largeHeaderTexts: { flexBasis: '80%' },
  belowRow: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
  divider: { marginHorizontal: CARD_PADDING },
}));
