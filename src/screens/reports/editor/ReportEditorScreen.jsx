import { useState } from 'react';
import { t } from '../../../../functions/domain/translation';
import { QueryPlaceholder } from '../../../components/QueryStates';
import { Button, EmptyView, Screen, Text } from '../../../components/ui';
import { useConditionReports } from '../../../hooks/useConditionReports';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useScreenNavigation } from '../../../hooks/useScreenNavigation';
import { createDefaultContent } from '../../../utils/reportContent';
import { getReportTitle } from '../../../utils/sentReportPresentation';
import { QueuedReportCard } from './QueuedReportCard';
import { RoomList } from './RoomList';
import { useQueuedReport, useReportDraft } from './useReportDraft';

const SKELETON_SHAPES = ['row', 'row', 'row'];

function SentView({ reportId }) {
  const { replaceScreen } = useScreenNavigation();
  return (
    <EmptyView
      icon="checkmark"
      tone="success"
      title={t('Report sent')}
      message={t('It’s dated and can’t be edited in the app. You can share it as a PDF.')}
    >
      <Button label={t('View report')} onPress={() => replaceScreen('Report', { reportId })} />
    </EmptyView>
  );
}

function MissingMoveInView({ result, draft }) {
  const isOffline = useIsOffline();
  return (
    <>
      <QueryPlaceholder results={[result]} shapes={SKELETON_SHAPES} />
      {(isOffline || result.hasFailed) && (
        <>
          <Text variant="secondary" isCentered>
            {t(
              'A move-out report starts from your move-in report’s rooms. If you start without it, rooms that you added then won’t be matched in the comparison.',
            )}
          </Text>
          <Button
            label={t('Start from the standard rooms')}
            variant="outline"
            onPress={() => draft.updateContent(createDefaultContent)}
          />
        </>
      )}
    </>
  );
}

/** Shows the draft of the report of `kind`, and then its delivery. */
export default function ReportEditorScreen({ route }) {
  const { kind } = route.params;
  const { closeScreen } = useScreenNavigation();
  const result = useConditionReports();
  const draft = useReportDraft(kind);
  const queuedItem = useQueuedReport(kind);
  // Outlasts the outbox item, which can be removed before the listener delivers its record.
  const [queuedId, setQueuedId] = useState();
  if (queuedItem && queuedItem.id !== queuedId) setQueuedId(queuedItem.id);

  if (!queuedId && draft.content) return <RoomList kind={kind} draft={draft} />;

  function renderBody() {
    if (!queuedId) return <MissingMoveInView result={result} draft={draft} />;
    if (result.data?.some(({ id }) => id === queuedId)) return <SentView reportId={queuedId} />;
    if (queuedItem) return <QueuedReportCard item={queuedItem} onDiscarded={closeScreen} />;
    return <QueryPlaceholder results={[result]} shapes={SKELETON_SHAPES} />;
  }
  return <Screen title={getReportTitle(kind)}>{renderBody()}</Screen>;
}
