import { useEffect, useState } from 'react';
import { t } from '../../functions/domain/translation';
import { useServices } from '../context/AppContext';
import { formatCountdown } from '../utils/dates';
import { Banner } from './ui';

function useSecondsUntil(endTime) {
  const { getCurrentTime } = useServices();
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getCurrentTime()), 1000);
    return () => clearInterval(timer);
  }, [getCurrentTime]);
  return Math.max(0, Math.ceil((endTime - now) / 1000));
}

export function LockoutBanner({ endTime, onEnd }) {
  const secondsLeft = useSecondsUntil(endTime);
  useEffect(() => {
    if (secondsLeft === 0) onEnd();
  }, [secondsLeft, onEnd]);
  return (
    <Banner
      tone="danger"
      icon="lock-closed-outline"
      title={t('Too many wrong codes')}
      message={t('You can try again in {{countdown}}.', { countdown: formatCountdown(secondsLeft) })}
    />
  );
}
