import { SPACING } from '../theme/tokens';
import { Column, IconTile, Row, Text } from './ui';

/** Opens a short form with what it is for. */
export function Intro({ icon, title, message }) {
  return (
    <Row gap="lg" style={{ paddingVertical: SPACING.sm }}>
      <IconTile name={icon} size={56} />
      <Column gap="xs" isFlexible>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Row>
  );
}
