import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useServices } from '../context/AppContext';
import { useStyles } from '../context/ThemeContext';
import { useAction } from '../hooks/useAction';
import { RADII, SPACING } from '../theme/tokens';
import { formatCountdown } from '../utils/dates';
import { Banner, Button, Column, ErrorBanner, RevealFieldContext, Row, Text, TextField } from './ui';

const CODE_LENGTH = 6;
const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (value, index) => index);

/** One input drawn as six boxes, so that paste and autofill fill them all. */
function CodeBoxes({ value, onChange }) {
  const styles = useStyles(createStyles);
  const revealField = use(RevealFieldContext);
  const boxesRef = useRef(null);
  return (
    <View ref={boxesRef} collapsable={false}>
      <Row aria-hidden gap="sm">
        {DIGIT_INDEXES.map((index) => (
          <View key={index} style={[styles.box, index === value.length && styles.activeBox]}>
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))}

        inputMode="numeric"
        autoComplete="one-time-code"
        caretHidden
        onFocus={() => revealField(boxesRef.current)}
        onBlur={() => revealField(null)}
        style={styles.input}
      />
    </View>
  );
}

function useSecondsUntil(endTime) {
  const { getCurrentTime } = useServices();
  const [now, setNow] = useState(getCurrentTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getCurrentTime()), 1000);
    return () => clearInterval(timer);
  }, [getCurrentTime]);
  return Math.max(0, Math.ceil((endTime - now) / 1000));
}

function LockoutBanner({ endTime, onEnd }) {
  const secondsLeft = useSecondsUntil(endTime);
  useEffect(() => {
    if (secondsLeft === 0) onEnd();
  }, [secondsLeft, onEnd]);
  return (
    <Banner
      tone="danger"
      icon="lock-closed-outline"
      title="Too many wrong codes"
      message={`You can try again in ${formatCountdown(secondsLeft)}.`}
    />
  );
}

function describeRefusal({ error, errorMessage }) {
  const attemptsLeft = error?.details?.attemptsLeft;
  return attemptsLeft
    ? `${errorMessage} ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`
    : errorMessage;
}

/** Collects an authenticator code, or a recovery code, and shows why `onSubmit` refused it. */
export function CodeEntry({ onSubmit, allowsRecoveryCode = true }) {
  const { getCurrentTime } = useServices();
  const [code, setCode] = useState('');
  const [isRecovery, setIsRecovery] = useState(false);
  const [lockEndTime, setLockEndTime] = useState(null);

  const submit = useAction(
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
    if (digits.length === CODE_LENGTH) submit.run(digits);
  }

  function switchCodeType() {
    setCode('');
    submit.clearError();
    setIsRecovery(!isRecovery);
  }

  if (lockEndTime) return <LockoutBanner endTime={lockEndTime} onEnd={() => setLockEndTime(null)} />;
  const isComplete = isRecovery ? code.trim() !== '' : code.length === CODE_LENGTH;
  return (
    <Column>
      {isRecovery ? (
        <TextField
          label="Recovery code"
          value={code}
          onChangeText={setCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => isComplete && submit.run(code)}
        />
      ) : (
        <CodeBoxes value={code} onChange={handleDigits} />
      )}
      <ErrorBanner message={describeRefusal(submit)} />
      <Button
        label="Verify"
        isBusy={submit.isPending}
        isDisabled={!isComplete}
        onPress={() => submit.run(code)}
      />
      {allowsRecoveryCode && (
        <Button
          label={isRecovery ? 'Use my authenticator app' : 'Use a recovery code'}
          variant="plain"
          onPress={switchCodeType}
        />
      )}
    </Column>
  );
}

const createStyles = (colors) => ({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.tile,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.card, padding: SPACING.xs },
});
