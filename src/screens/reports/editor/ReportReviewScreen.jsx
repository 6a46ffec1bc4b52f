import { t } from '../../../../functions/domain/translation';
import {
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
  Text,
} from '../../../components/ui';
import { useServices, useTenancy, useTenantStores } from '../../../context/AppContext';
import { useIsImportingPhotos, useSendDraft } from '../../../hooks/useDraft';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useScreenNavigation } from '../../../hooks/useScreenNavigation';
import { showToast } from '../../../services/toasts';
import { getContentError, toReportFields } from '../../../utils/reportContent';
import { describePhotoCount, joinDetails } from '../../../utils/reportDraftPresentation';
import { describeCondition, getReportTitle } from '../../../utils/sentReportPresentation';
import { ImportIndicator } from '../../requests/ImportIndicator';
import { useReportDraft } from './useReportDraft';

function ReviewSection({ title, entries, getRowProps }) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {entries.map((entry) => (
          <ListRow key={entry.id} title={entry.name} {...getRowProps(entry)} />
        ))}
      </RowGroup>
    </>
  );
}

function ReviewContent({ content, attachments }) {
  const { rooms, meters, keys } = toReportFields(content, attachments);
  const contentError = getContentError(content, attachments);
  const uncheckedCount = rooms.flatMap(({ items }) => items).filter(({ condition }) => !condition).length;
  const uncheckedMessage = t('{{count}} items will be sent as not checked.', { count: uncheckedCount });
  return (
    <>
      <ErrorBanner message={contentError} />
      {!contentError && uncheckedCount > 0 && <Banner tone="warning" message={uncheckedMessage} />}
      {rooms.map(({ id, name, items }) => (
        <ReviewSection
          key={id}
          title={name}
          entries={items}
          getRowProps={(item) => ({
            subtitle: joinDetails([item.note, describePhotoCount(item.photos.length)]),
            badge: describeCondition(item.condition),
          })}
        />
      ))}
      <ReviewSection
        title={t('Meters')}
        entries={meters}
        getRowProps={({ reading, photos }) => ({
          subtitle: joinDetails([reading, describePhotoCount(photos.length)]),
        })}
      />
      <ReviewSection
        title={t('Keys')}
        entries={keys}
        getRowProps={({ id }) => ({ amount: content.keys.find((key) => key.id === id).count })}
      />
    </>
  );
}

export default function ReportReviewScreen({ route }) {
  const { kind } = route.params;
  const { haptics } = useServices();
  const { drafts, outbox } = useTenantStores();
  const { closeScreen } = useScreenNavigation();
  const tenancyId = useTenancy().id;
  const isOffline = useIsOffline();
  const { draftKey, content, attachments, getContent } = useReportDraft(kind);
  const isImporting = useIsImportingPhotos(draftKey);

  const sendAction = useSendDraft(draftKey, async () => {
    const draft = drafts.getDraft(draftKey);
    const contentError = getContentError(getContent(), draft.attachments);
    if (contentError) return showToast(contentError, { isError: true });
    await outbox.enqueueItem({ ...draft, kind: 'report', tenancyId, fields: { kind, ...draft.fields } });
    closeScreen();
    haptics.playTap();
    await drafts.releaseDraft(draftKey);
  });

  return (
    <Screen
      title={t('Review and send')}
      subtitle={getReportTitle(kind)}
      footer={
        <>
          {isImporting && <ImportIndicator />}
          <Button label={t('Send report')} isBusy={sendAction.isPending} onPress={sendAction.run} />
          <Text variant="secondary" isCentered>
            {isOffline
              ? t('You’re offline. It will be sent and dated when you’re connected.')
              : t('Once sent, it is dated and nobody can edit it in the app.')}
          </Text>
        </>
      }
    >
      {content && <ReviewContent content={content} attachments={attachments} />}
    </Screen>
  );
}
