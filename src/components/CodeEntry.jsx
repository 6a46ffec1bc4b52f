import { useState } from 'react';
import { t } from '../../functions/domain/translation';
import { useServices } from '../context/AppContext';
import { useAction } from '../hooks/useAction';
import { CODE_LENGTH, CodeBoxes } from './CodeBoxes';
import { LockoutBanner } from './LockoutBanner';
import { Button, Column, ErrorBanner, TextField } from './ui';

function describeRefusal({ error, errorMessage }) {
  const attemptsLeft = error?.details?.attemptsLeft;
  return attemptsLeft
    ? `${errorMessage} ${t('{{count}} tries left.', { count: attemptsLeft })}`
    : errorMessage;
}

/** Collects an authenticator code, or a recovery code, and shows why `onSubmit` refused it. */
export function CodeEntry({ onSubmit, allowsRecoveryCode = true }) {
  const { getCurrentTime } = useServices();
  const [code, setCode] = useState('');
  const [isRecovery, setIsRecovery] = useState(false);
  const [lockEndTime, setLockEndTime] = useState(null);

  const submitAction = useAction(
    async (enteredCode) => {
      try {
        await onSubmit(enteredCode);
      } catch (error) {
        if (error.code !== 'account-locked') throw error;
        setLockEndTime(getCurrentTime() + error.details.lockedForSeconds * 1000);
      } finally {
        if (!isRecovery) setCode('');
      }
    },
    { isErrorInline: true },
  );

  function handleDigits(digits) {
    setCode(digits);
    if (digits.length === CODE_LENGTH) submitAction.run(digits);
  }

  function switchCodeType() {
    setCode('');
    submitAction.clearError();
    setIsRecovery(!isRecovery);
  }

  if (lockEndTime) return <LockoutBanner endTime={lockEndTime} onEnd={() => setLockEndTime(null)} />;
  const isComplete = isRecovery ? code.trim() !== '' : code.length === CODE_LENGTH;
  return (
    <Column>
      {isRecovery ? (
        <TextField
          label={t('Recovery code')}
          value={code}
          onChangeText={setCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => isComplete && submitAction.run(code)}
        />
      ) : (
        <CodeBoxes value={code} onChange={handleDigits} />
      )}
      <ErrorBanner message={describeRefusal(submitAction)} />
      <Button
        label={t('Verify')}
        isBusy={submitAction.isPending}
        isDisabled={!isComplete}
        onPress={() => submitAction.run(code)}
      />
      {allowsRecoveryCode && (
        <Button
          label={isRecovery ? t('Use my authenticator app') : t('Use a recovery code')}
          variant="plain"
          onPress={switchCodeType}
        />
      )}
    </Column>
  );
}
