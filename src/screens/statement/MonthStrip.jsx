import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text } from '../../components/ui';
import { useColors } from '../../context/AppearanceContext';
import { getRentMonthStates } from '../../utils/ledgerPresentation';
import { formatMonthInitial, formatMonthYear, listPeriodMonths } from '../../utils/statementPeriods';

/** A period is one line of 12 months, and the whole tenancy is one line for each year, newest first. */
function listLines(period, rentMonths) {
  if (period) return [{ year: null, months: listPeriodMonths(period) }];
  const years = [...new Set(rentMonths.map(({ month }) => month.slice(0, 4)))].reverse();
  return years.map((year) => ({
    year,
    months: listPeriodMonths({ startDate: `${year}-01-01`, endDate: `${year}-12-31` }),
  }));
}

function MonthCell({ state }) {
  const colors = useColors();
  if (!state) return <View style={[styles.cell, { borderWidth: 1, borderColor: colors.border }]} />;
  return (
    <View style={[styles.cell, { backgroundColor: colors.tones[state.tone].fill }]}>
      <Icon name={state.icon} tone={state.tone} size={14} />
    </View>
  );
}

function MonthLine({ year, months, statesByMonth }) {
  const label = months
    .filter((month) => statesByMonth.has(month))
    .map((month) => `${formatMonthYear(month)}: ${statesByMonth.get(month).label}`)
    .join('. ');
  return (
    <View accessible role="img" aria-label={label} style={styles.line}>
      {year && <YearLabel year={year} />}
      {months.map((month) => (
        <MonthCell key={month} state={statesByMonth.get(month)} />
      ))}
    </View>
  );
}

function YearLabel({ year }) {
  return (
    <Text variant="tab" color="textSecondary" style={styles.year}>
      {year}
    </Text>
  );
}

export function MonthStrip({ period, rentMonths }) {
  const states = getRentMonthStates();
  const statesByMonth = new Map(rentMonths.map(({ month, status }) => [month, states[status]]));
  const shownStates = new Set(statesByMonth.values());
  const lines = listLines(period, rentMonths);
  return (
    <Column gap="xs">
      {lines.map((line) => (
        <MonthLine key={line.months[0]} {...line} statesByMonth={statesByMonth} />
      ))}
      <View aria-hidden style={styles.line}>
        {!period && <YearLabel />}
        {lines[0].months.map((month) => (
          <Text key={month} variant="tab" color="textSecondary" isCentered style={styles.initial}>
            {formatMonthInitial(month)}
          </Text>
        ))}
      </View>
      <Row aria-hidden isWrapping style={styles.legend}>
        {Object.values(states)
          .filter((state) => shownStates.has(state))
          .map(({ label, icon, tone }) => (
            <Row key={label} gap="xs">
              <Icon name={icon} tone={tone} size={14} />
              <Text variant="secondary">{label}</Text>
            </Row>
          ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  cell: { flex: 1, height: 22, borderRadius: 5, alignItems: 'center', justifyContent: 'center' },
  initial: { flex: 1 },
  year: { width: 32, flexShrink: 0 },
  legend: { marginTop: 4, rowGap: 0 },
});
