import { SPACING } from '../theme/tokens';
import { Row, Text } from './ui';

/** A term and its value, for a RowGroup. */
export function DetailRow({ term, value, valueTone, isTotal = false }) {
  return (
    <Row
      accessible
      isSpread
      isWrapping
      style={{ paddingHorizontal: SPACING.lg, paddingVertical: 14, rowGap: 0 }}
    >
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'textSecondary'}>
        {term}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'amount'}
        tone={valueTone}
        selectable
        style={{ flexGrow: 1, textAlign: 'right' }}
      >
        {value}
      </Text>
    </Row>
  );
}
