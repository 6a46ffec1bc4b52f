import { useEffect, useEffectEvent, useState } from 'react';

/** Runs `loadValue` whenever `key` changes or `reload` is called, and ignores results that were superseded. */
export function useAsyncValue(key, loadValue) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const requestKey = `${key}#${attempt}`;
  const runLoad = useEffectEvent(loadValue);

  useEffect(() => {
    let isCurrent = true;
    runLoad().then(
      (value) => isCurrent && setResult({ requestKey, value }),
      (error) => isCurrent && setResult({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  const { value, error } = result.requestKey === requestKey ? result : {};
  return { value, error, reload: () => setAttempt(attempt + 1) };
}
