import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { Card, Row, Text } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { describeRentMonths } from '../../utils/ledgerPresentation';
import { MonthStrip } from './MonthStrip';

function Figure({ value, caption }) {
  return (
    <View accessible aria-label={`${caption}: ${value}`} style={styles.figure}>
      <Text variant="amount" isBold>
        {value}
      </Text>
      <Text variant="secondary">{caption}</Text>
    </View>
  );
}

export function StatementSummary({ ledger, period }) {
  const { currency } = useTenancy();
  const { figure, unknownNote } = describeRentMonths(ledger.rentMonths);
  return (
    <Card>
      <Row isWrapping>
        <Figure value={figure} caption={t('Rent on time')} />
        <Row isWrapping style={styles.totals}>
          <Figure value={formatMoney(ledger.chargedCents, currency)} caption={t('Charged')} />
          <Figure value={formatMoney(ledger.paidCents, currency)} caption={t('Paid')} />
        </Row>
      </Row>
      {ledger.rentMonths.length > 0 && <MonthStrip period={period} rentMonths={ledger.rentMonths} />}
      {unknownNote && <Text variant="secondary">{unknownNote}</Text>}
      <Row
        accessible
        aria-label={`${t('Closing balance')}: ${formatMoney(ledger.closingCents, currency)}`}
        isSpread
        isWrapping
      >
        <Text variant="strong">{t('Closing balance')}</Text>
        <Text variant="heading">{formatMoney(ledger.closingCents, currency)}</Text>
      </Row>
    </Card>
  );
}

// The two totals wrap as a pair, so that they stay side by side on a narrow screen.
const styles = StyleSheet.create({ figure: { flexGrow: 1 }, totals: { flexGrow: 2, maxWidth: '100%' } });
