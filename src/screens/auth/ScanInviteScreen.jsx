import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppError } from '../../../functions/domain/errors';
import { parseInviteCode } from '../../../functions/domain/inviteCode';
import { Button, Screen, TextField } from '../../components/ui';
import { useApi, useDevice, useServices } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { InviteScanner } from './InviteScanner';

export default function ScanInviteScreen({ route }) {
  const api = useApi();
  const { haptics } = useServices();
  const { openScreen } = useScreenNavigation();
  const isOnline = useDevice((state) => state.isOnline);
  const linkedCode = route.params?.code;
  const [typedCode, setTypedCode] = useState(linkedCode ?? '');
  const lastScan = useRef(null);

  const validateAction = useAction(
    async (input) => {
      const code = parseInviteCode(input);
      if (!code) throw new AppError('not-found', 'input is not an 8-character invite code');
      setTypedCode(code);
      if (!isOnline) throw new AppError('offline');
      const invite = await api.validateInvite(code);
      haptics.playSuccess();
      openScreen('ConfirmInvite', { invite });
    },
    { isErrorInline: true },
  );

  const validateLinkedCode = useEffectEvent(validateAction.run);
  useEffect(() => {
    if (linkedCode) validateLinkedCode(linkedCode);
  }, [linkedCode]);

  // The scanner reports a code on every frame in which it is visible.
  function handleScan(content) {
    if (content === lastScan.current) return;
    lastScan.current = content;
    validateAction.run(content);
  }

  function handleChange(text) {
    setTypedCode(text);
    validateAction.clearError();
  }

  return (
    <Screen
      title="Join with an invite"
      footer={
        <Button
          label="Continue"
          isBusy={validateAction.isPending}
          isDisabled={!typedCode.trim()}
          onPress={() => validateAction.run(typedCode)}
        />
      }
    >
      {!linkedCode && <InviteScanner onScan={handleScan} />}
      <TextField
        label="Invite code"
        hint="8 letters and numbers, from your landlord or manager."
        error={validateAction.errorMessage}
        value={typedCode}
        onChangeText={handleChange}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => validateAction.run(typedCode)}
        style={{ fontSize: 20, fontWeight: '700', letterSpacing: 3 }}
      />
    </Screen>
  );
}
