import { useState } from 'react';
import { TextInput } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { AttachmentSheet } from '../../components/AttachmentSheet';
import { Field, IconButton, Row } from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useServices, useTenancy, useTenantStores } from '../../context/AppContext';
import { useColors, useStyles } from '../../context/AppearanceContext';
import { useDraftAttachments, useIsImportingPhotos, useSendDraft } from '../../hooks/useDraft';
import { showErrorToast } from '../../services/toasts';
import { DEFAULT_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../../theme/tokens';
import { messageBodySchema } from '../../utils/formSchemas';
import { DraftPhoto } from './DraftPhoto';
import { ImportIndicator } from './ImportIndicator';

function parseDraft(text, hasPhoto) {
  const { output: body, issues } = v.safeParse(messageBodySchema, text);
  return { body, errorMessage: issues?.[0].message, isSendable: !issues && (Boolean(body) || hasPhoto) };
}

export const Composer = withLanguageUpdates(function Composer({ requestId }) {
  const colors = useColors();
  const styles = useStyles(buildStyles);
  const { haptics } = useServices();
  const { drafts, outbox } = useTenantStores();
  const tenancy = useTenancy();
  const draftKey = `message:${requestId}`;
  const text = useStore(drafts, (state) => state.drafts[draftKey]?.fields.body ?? '');
  const attachments = useDraftAttachments(draftKey);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isImporting = useIsImportingPhotos(draftKey);
  const { errorMessage, isSendable } = parseDraft(text, attachments.length > 0 || isImporting);

  const sendAction = useSendDraft(draftKey, async () => {
    const draft = drafts.getDraft(draftKey);
    const message = parseDraft(draft.fields.body ?? '', draft.attachments.length > 0);
    if (!message.isSendable) return;
    await outbox.enqueueItem({
      kind: 'message',
      id: draft.id,
      requestId,
      tenancyId: tenancy.id,
      fields: { body: message.body },
      attachments: draft.attachments,
    });
    await drafts.releaseDraft(draftKey);
    haptics.playTap();
  });

  return (
    <Field error={errorMessage}>
      {attachments.map((attachment) => (
        <DraftPhoto
          key={attachment.id}
          draftKey={draftKey}
          attachment={attachment}
          removeLabel={t('Remove photo')}
        />
      ))}
      {isImporting && <ImportIndicator />}
      <Row gap="sm" style={styles.row}>
        <IconButton
          icon="camera-outline"
          label={t('Attach a photo')}
          size={26}
          onPress={() => setIsSheetOpen(true)}
          style={styles.attachButton}
        />
        <TextInput
          aria-label={t('Message your manager')}
          placeholder={t('Write a message')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
          multiline
          value={text}
          onChangeText={(nextText) => drafts.saveFields(draftKey, { body: nextText }).catch(showErrorToast)}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('Send message')}
          color="onAccent"
          size={22}
          isDisabled={!isSendable || (isImporting && sendAction.isPending)}
          onPress={sendAction.run}
          style={styles.sendButton}
        />
      </Row>
      <AttachmentSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('Attach a photo')}
        draftKey={draftKey}
        maxCount={1}
      />
    </Field>
  );
});

const buildStyles = (colors) => ({
  row: { alignItems: 'flex-end' },
  attachButton: { marginLeft: -SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: SIZES.touchTarget / 2,
    borderColor: colors.inputBorder,
    fontSize: 16,
    color: colors.text,
  },
  sendButton: { borderRadius: RADII.pill, backgroundColor: colors.accent },
});
