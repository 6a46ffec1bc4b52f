import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { t } from '../../../functions/domain/translation';
import { Button, Card, Column, RowContent } from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useHomeClock, useToday } from '../../hooks/useClock';
import { useConditionReports } from '../../hooks/useConditionReports';
import { useProfile } from '../../hooks/useProfile';
import { showToast } from '../../services/toasts';
import { isInMoveInPeriod } from '../../utils/moveInPeriod';
import { useQueuedReport, useReportDraft } from '../reports/editor/useReportDraft';

function SuggestionCard({ onDismiss }) {
  const navigation = useNavigation();
  const reports = useConditionReports().data;
  const queuedReport = useQueuedReport('move_in');
  const { hasDraft } = useReportDraft('move_in');
  if (!reports || queuedReport || reports.some(({ kind }) => kind === 'move_in')) return null;
  return (
    <Card>
      <RowContent
        icon="camera-outline"
        tone="success"
        title={t('Just moved in?')}
        subtitle={t('Photograph each room now. A dated record helps you get your deposit back.')}
      />
      <Column gap="xs">
        <Button
          label={hasDraft ? t('Continue your move-in report') : t('Start your move-in report')}
          variant="outline"
          isCompact
          onPress={() => navigation.navigate('ReportEditor', { kind: 'move_in' })}
        />
        <Button label={t('Don’t show this again')} variant="plain" onPress={onDismiss} />
      </Column>
    </Card>
  );
}

/** Mounts the card only while it can apply, so that other tenants' launches read no reports. */
export function MoveInSuggestion() {
  const { reportSuggestions } = useTenantStores();
  const tenancy = useTenancy();
  const profile = useProfile().data;
  const isNewTenancy = isInMoveInPeriod(tenancy, useHomeClock(), useToday());
  const isDismissedOnPhone = useStore(reportSuggestions, ({ dismissals }) => tenancy.id in dismissals);
  if (!isNewTenancy || isDismissedOnPhone) return null;
  if (!profile || profile.dismissedReportTenancyIds.includes(tenancy.id)) return null;

  function dismissSuggestion() {
    reportSuggestions.dismissSuggestion(tenancy.id);
    showToast(t('You can still make the report from Your lease'));
  }
  return <SuggestionCard onDismiss={dismissSuggestion} />;
}
