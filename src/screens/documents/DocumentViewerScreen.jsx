import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatFullDate } from '../../../functions/domain/calendarDate';
import { formatDocumentTitle } from '../../../functions/domain/documentTitles';
import { t } from '../../../functions/domain/translation';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import {
  Button,
  Column,
  EmptyView,
  HeaderButton,
  ProgressBar,
  Row,
  ScreenFrame,
  Skeleton,
} from '../../components/ui';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useApi, useTenantStores } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';
import { useAction } from '../../hooks/useAction';
import { useHomeClock } from '../../hooks/useClock';
import { useFocusSignal } from '../../hooks/useFocusSignal';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useSupersededDocumentId } from '../../hooks/useInsurancePolicy';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useMarkRead } from '../../hooks/useUnread';
import { SPACING } from '../../theme/tokens';
import { isNewDocument } from '../../utils/documentPresentation';
import { getDownloadKey } from '../../utils/downloadKey';
import { getErrorMessage } from '../../utils/errorMessages';
import { isBug } from '../../utils/errors';
import { DeletePolicyFileButton } from './DeletePolicyFileButton';
import { IsolatedWebView } from './IsolatedWebView';
import { PdfView } from './PdfView';
import { useDocumentContent } from './useDocumentContent';
import { useViewerRecovery } from './useViewerRecovery';

const getDisplayProblems = () => ({
  damaged: { icon: 'alert-circle-outline', title: t('This file is damaged') },
  unsupported: { icon: 'document-outline', title: t('This kind of file can’t be shown here') },
  'too-large': { icon: 'document-outline', title: t('This file is too large to show here') },
});

function describeDownloadError(error, isOffline) {
  if (error.code === 'provider-not-configured') {
    return {
      title: t('Files aren’t available yet'),
      message: t('Ask your landlord for a copy of this document.'),
    };
  }
  if (isBug(error)) return { title: t('This didn’t open'), message: getErrorMessage(error) };
  if (isOffline) {
    return {
      title: t("You're offline"),
      message: t('Open this once while you’re connected and it will be here offline too.'),
    };
  }
  return { title: t('This didn’t download'), message: t('Check your connection and try again.') };
}

/** Covers the viewer that is starting behind it. */
function DownloadProgress({ fraction }) {
  return (
    <Column style={[StyleSheet.absoluteFill, { padding: SPACING.lg, backgroundColor: useColors().page }]}>
      <ProgressBar label={t('Downloading')} fraction={fraction} />
      <Skeleton shapes={['page']} />
    </Column>
  );
}

function ProblemView(props) {
  return (
    <ScrollView contentContainerStyle={{ padding: SPACING.lg }}>
      <EmptyView {...props} />
    </ScrollView>
  );
}

function PaymentLink({ paymentId }) {
  const navigation = useNavigation();
  // A tenant who came from the payment returns to it, so the two screens do not stack up.
  const openPayment = () => navigation.navigate('PaymentDetail', { paymentId }, { pop: true });
  return <Button label={t('View payment')} icon="card-outline" variant="outline" onPress={openPayment} />;
}

function DocumentView({ document, onDeleted }) {
  const api = useApi();
  const clock = useHomeClock();
  const { userFiles } = useTenantStores();
  const { value: content, error, reload, progress, isOffline } = useDocumentContent(document);
  const [renderProblem, setRenderProblem] = useState(null);
  const recovery = useViewerRecovery();
  const documentId = document.id;
  const title = formatDocumentTitle(document);

  const shouldMarkOpened = Boolean(content) && !isOffline && isNewDocument(document);
  useEffect(() => {
    // A failed call leaves the New mark, and the next visit clears it.
    if (shouldMarkOpened) api.markDocumentOpened(documentId).catch(() => {});
  }, [shouldMarkOpened, api, documentId]);

  const getFocusSignal = useFocusSignal();
  const shareAction = useAction(() =>
    content.type === 'receipt'
      ? userFiles.shareHtmlAsPdf({
          html: content.html,
          title: t('Receipt - {{title}}', { title }),
          signal: getFocusSignal(),
        })
      : userFiles.shareFile({
          uri: content.uri,
          mimeType: content.mimeType,
          title,
          signal: getFocusSignal(),
        }),
  );

  const contentType = content?.type ?? (document.mimeType === 'application/pdf' ? 'pdf' : null);
  const problem = content && getDisplayProblems()[renderProblem ?? contentType];
  const isShareInFooter = Boolean(problem) || recovery.hasFailed;
  const supersededId = useSupersededDocumentId();
  const canDelete = document.kind === 'insurance' && (document.isArchived || documentId === supersededId);
  const shareProps = {
    icon: 'share-outline',
    label: t('Share'),
    isBusy: shareAction.isPending,
    onPress: shareAction.run,
  };

  function renderBody() {
    if (error) {
      return (
        <ProblemView icon="cloud-offline-outline" tone="neutral" {...describeDownloadError(error, isOffline)}>
          <Button label={t('Retry')} icon="refresh" variant="outline" onPress={reload} />
        </ProblemView>
      );
    }
    if (problem) {
      return (
        <ProblemView
          tone="warning"
          {...problem}
          message={t('You can still share it, or open it in another app.')}
        />
      );
    }
    if (recovery.hasFailed) {
      return (
        <ProblemView
          icon="alert-circle-outline"
          tone="warning"
          title={t('This document keeps closing')}
          message={t('Your phone may be low on memory. Try again, or share it to open it in another app.')}
        >
          <Button label={t('Retry')} icon="refresh" variant="outline" onPress={recovery.reset} />
        </ProblemView>
      );
    }
    return (
      <>
        {contentType === 'receipt' && (
          <IsolatedWebView
            key={recovery.viewerKey}
            aria-label={t('Receipt')}
            html={content.html}
            onProcessEnd={recovery.recordProcessEnd}
          />
        )}
        {contentType === 'pdf' && (
          <PdfView
            key={recovery.viewerKey}
            base64={content?.base64}
            title={title}
            initialPageNumber={recovery.pageNumber}
            onPageChange={recovery.setPageNumber}
            onError={setRenderProblem}
            onProcessEnd={recovery.recordProcessEnd}
          />
        )}
        {contentType === 'image' && (
          <View style={{ flex: 1 }}>
            <ZoomableImage uri={content.uri} label={title} onError={() => setRenderProblem('damaged')} />
          </View>
        )}
        {!content && <DownloadProgress fraction={progress} />}
      </>
    );
  }

  // One frame serves every state, because remounting the header would drop a press on Back.
  return (
    <ScreenFrame
      title={title}
      subtitle={formatFullDate(clock.getDate(document.createdAt))}
      action={
        <Row gap="sm">
          {canDelete && <DeletePolicyFileButton documentId={documentId} onDeleted={onDeleted} />}
          {content && !isShareInFooter && <HeaderButton {...shareProps} />}
        </Row>
      }
      footer={
        content && isShareInFooter ? (
          <Button {...shareProps} />
        ) : (
          document.paymentId && <PaymentLink paymentId={document.paymentId} />
        )
      }
    >
      {renderBody()}
    </ScreenFrame>
  );
}

export default function DocumentViewerScreen({ route }) {
  const { documentId } = route.params;
  const { closeScreen } = useScreenNavigation();
  const result = useHomeRecord('documents', documentId);
  useMarkRead(({ path }) => path === `documents/${documentId}`);
  if (result.data) {
    return <DocumentView key={getDownloadKey(result.data)} document={result.data} onDeleted={closeScreen} />;
  }
  return <RecordPlaceholder result={result} title={t('Document')} recordKind="document" shapes={['page']} />;
}
