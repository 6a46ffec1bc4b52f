import { t } from '../../../../functions/domain/translation';
import { BalanceCard } from '../../../components/BalanceCard';
import { useTenancy } from '../../../context/AppContext';
import { describeDebitCard, formatRunDate } from '../../../utils/autopayPresentation';

export function NextDebitCard({ title, forecast }) {
  const { currency } = useTenancy();
  const runTime = t('{{date}} at\u00a06:00\u00a0AM', { date: formatRunDate(forecast.runDate) });
  return <BalanceCard caption={`${title} · ${runTime}`} {...describeDebitCard(forecast, currency)} />;
}
