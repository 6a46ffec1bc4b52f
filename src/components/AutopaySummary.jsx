import { useNavigation } from '@react-navigation/native';
import { t } from '../../functions/domain/translation';
import { useTenancy } from '../context/AppContext';
import { useAutopayState } from '../hooks/useAutopayState';
import { listAutopayNotices } from '../utils/autopayNotices';
import { describeAutopayRow } from '../utils/autopayPresentation';
import { AutopayNotices } from './AutopayNotices';
import { ListRow, RowGroup } from './ui';

/**
 * Autopay's most urgent notice and its row, for Home and Pay. With `isOffered` the row also shows while autopay is
 * off. `isPauseExplained` means that the screen already says that online payments are off.
 */
export function AutopaySummary({ isOffered = false, isPauseExplained = false }) {
  const navigation = useNavigation();
  const isActive = useTenancy().status === 'active';
  const state = useAutopayState();
  if (!isActive) return null;
  const notices = listAutopayNotices(state).filter((notice) => !(isPauseExplained && notice.isPauseNotice));
  return (
    <>
      <AutopayNotices
        state={state}
        notices={notices.slice(0, 1)}
        onEditSetting={(setting) => navigation.navigate('Autopay', { setting })}
      />
      {(isOffered || state.autopay?.enabled) && (
        <RowGroup>
          <ListRow
            icon="repeat"
            title={t('Autopay')}
            {...describeAutopayRow(state)}
            onPress={() => navigation.navigate('Autopay')}
          />
        </RowGroup>
      )}
    </>
  );
}
