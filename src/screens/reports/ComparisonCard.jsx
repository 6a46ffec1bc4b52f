import { StyleSheet } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { Badge, Card, Column, Row, Text } from '../../components/ui';
import { SPACING } from '../../theme/tokens';
import { PhotoButton } from './PhotoButton';

const PHOTO_HEIGHT = 96;

/** `entry` is undefined if the report does not have it. */
function ReportSide({ title, date, entry, photoLabel }) {
  return (
    <Column gap="sm" isFlexible>
      <Column accessible style={styles.text}>
        <Text variant="secondary" isBold>
          {title}
        </Text>
        <Text variant="secondary">{date}</Text>
        <Text>{entry ? entry.state.label : t('Not in this report')}</Text>
      </Column>
      {entry?.photos.length > 0 && (
        <PhotoButton
          photos={entry.photos}
          index={0}
          hiddenCount={entry.photos.length - 1}
          label={photoLabel}
          width="100%"
          height={PHOTO_HEIGHT}
        />
      )}
      {entry?.note ? <Text variant="secondary">{entry.note}</Text> : null}
    </Column>
  );
}

/** An entry of `listComparisonSections`, with the two reports side by side. */
export function ComparisonCard({ pair: { name, note, badge, moveIn, moveOut }, moveInDate, moveOutDate }) {
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Text variant="strong" role="heading">
          {name}
        </Text>
        {badge && <Badge {...badge} />}
      </Row>
      {note && <Text variant="secondary">{note}</Text>}
      <Row style={styles.sides}>
        <ReportSide
          title={t('Move-in')}
          date={moveInDate}
          entry={moveIn}
          photoLabel={t('{{name}}, open move-in photos', { name })}
        />
        <ReportSide
          title={t('Move-out')}
          date={moveOutDate}
          entry={moveOut}
          photoLabel={t('{{name}}, open move-out photos', { name })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, gap: SPACING.sm },
  sides: { alignItems: 'flex-start' },
  text: { gap: 0 },
});
