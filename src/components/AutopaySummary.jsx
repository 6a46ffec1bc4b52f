import { useNavigation } from '@react-navigation/native';
import { useTenancy } from '../context/AppContext';
import { useAutopayState } from '../hooks/useAutopayState';
import { describeAutopayRow } from '../utils/autopayPresentation';
import { AutopayNotices } from './AutopayNotices';
import { ListRow, RowGroup } from './ui';

/** Autopay's most urgent notice and its row, for Home and Pay. With `isOffered` the row also shows while it is off. */
export function AutopaySummary({ isOffered = false }) {
  const navigation = useNavigation();
  const isActive = useTenancy().status === 'active';
  const state = useAutopayState();
  if (!isActive) return null;
  return (
    <>
      <AutopayNotices
        state={state}
        maxCount={1}
        onEditSetting={(setting) => navigation.navigate('Autopay', { setting })}
      />
      {(isOffered || state.autopay?.enabled) && (
        <RowGroup>
          <ListRow
            icon="repeat"
            title="Autopay"
            {...describeAutopayRow(state)}
            onPress={() => navigation.navigate('Autopay')}
          />
        </RowGroup>
      )}
    </>
  );
}
