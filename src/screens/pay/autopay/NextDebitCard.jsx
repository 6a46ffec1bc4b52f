import { BalanceCard } from '../../../components/BalanceCard';
import { useTenancy } from '../../../context/AppContext';
import { describeDebitCard, formatRunDate } from '../../../utils/autopayPresentation';
import { preventLineBreaks } from '../../../utils/lineBreaks';

const RUN_TIME = preventLineBreaks('at 6:00 AM');

export function NextDebitCard({ title, forecast }) {
  const { currency } = useTenancy();
  return (
    <BalanceCard
      caption={`${title} · ${formatRunDate(forecast.runDate)} ${RUN_TIME}`}
      {...describeDebitCard(forecast, currency)}
    />
  );
}
