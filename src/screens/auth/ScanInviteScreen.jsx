import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppError } from '../../../functions/domain/errors';
import { findInviteCodes } from '../../../functions/domain/inviteMessage';
import { t } from '../../../functions/domain/translation';
import { Button, ErrorBanner, Screen, TextField } from '../../components/ui';
import { useApi, useDevice, useServices } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { InviteScanner } from './InviteScanner';

/** Resolves to the invite of the first of `codes` that the server knows. */
async function validateFirstKnownCode(api, [code, ...remainingCodes]) {
  try {
    return await api.validateInvite(code);
  } catch (error) {
    if (error.code !== 'not-found' || remainingCodes.length === 0) throw error;
    return validateFirstKnownCode(api, remainingCodes);
  }
}

export default function ScanInviteScreen({ route }) {
  const api = useApi();
  const { haptics, pickers, qrCodes } = useServices();
  const { isInView, openScreen } = useScreenNavigation();
  const isOnline = useDevice((state) => state.isOnline);
  const linkedCode = route.params?.code;
  const [typedCode, setTypedCode] = useState(linkedCode ?? '');
  const lastScan = useRef(null);

  const validateAction = useAction(
    async (input) => {
      const codes = findInviteCodes(input);
      if (codes.length === 0) throw new AppError('not-found', 'input contains no 8-character invite code');
      if (codes.length === 1) setTypedCode(codes[0]);
      if (!isOnline) throw new AppError('offline');
      const invite = await validateFirstKnownCode(api, codes);
      if (!isInView()) return;
      setTypedCode(invite.code);
      haptics.playSuccess();
      openScreen('ConfirmInvite', { invite });
    },
    { isErrorInline: true },
  );

  const scanImageAction = useAction(
    async () => {
      const [uri] = await pickers.choosePhotos(1);
      if (!uri) return;
      validateAction.clearError();
      const content = (await qrCodes.scanImage(uri)).find((text) => findInviteCodes(text).length > 0);
      if (!content) throw new AppError('invite-not-in-image', 'The image has no QR code with an invite code');
      await validateAction.run(content);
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
    scanImageAction.clearError();
    validateAction.clearError();
  }

  return (
    <Screen
      title={t('Join with an invite')}
      footer={
        <Button
          label={t('Continue')}
          isBusy={validateAction.isPending}
          isDisabled={!typedCode.trim()}
          onPress={() => validateAction.run(typedCode)}
        />
      }
    >
      {!linkedCode && <InviteScanner onScan={handleScan} />}
      <TextField
        label={t('Invite code')}
        hint={t('8 letters and numbers, from your landlord or manager. You can paste their whole message.')}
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
      <Button
        label={t('Choose a screenshot')}
        icon="image-outline"
        variant="outline"
        isBusy={scanImageAction.isPending}
        onPress={() => scanImageAction.run()}
      />
      <ErrorBanner message={scanImageAction.errorMessage} />
    </Screen>
  );
}
