import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';
import { FadeIn } from './FadeIn';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ onPress, style, ...props }) {
  const styles = useStyles(buildStyles);
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card of rows with a rule between them. */
export function RowGroup({ children, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.card} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a RowGroup that a virtualized list draws piece by piece. `groupTitle` starts a new card. */
export function GroupedRow({ groupTitle, isLastInGroup, children }) {
  const styles = useStyles(buildStyles);
  return (
    <FadeIn>
      {groupTitle ? <SectionHeading title={groupTitle} style={styles.groupHeading} /> : null}
      <View style={[styles.segment, groupTitle && styles.firstSegment, isLastInGroup && styles.lastSegment]}>
        {!groupTitle && <View style={styles.divider} />}
        {children}
      </View>
      {isLastInGroup && <View style={styles.groupGap} />}
    </FadeIn>
  );
}

export function SectionHeading({ title, action, style }) {
  const styles = useStyles(buildStyles);
  return (
    <Row isSpread isWrapping style={[action ? styles.headingWithAction : styles.heading, style]}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

function buildStyles(colors) {
  const surface = { backgroundColor: colors.card, borderColor: colors.border };
  return {
    card: { ...surface, borderWidth: 1, borderRadius: RADII.card },
    padded: { padding: SPACING.lg, gap: SPACING.md },
    divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
    segment: { ...surface, borderLeftWidth: 1, borderRightWidth: 1 },
    firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    heading: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
    headingWithAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.md, rowGap: 0 },
    groupHeading: { marginBottom: SPACING.sm },
    groupGap: { height: SPACING.md },
  };
}
