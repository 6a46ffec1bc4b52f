import { useAutopaySkip } from '../hooks/useAutopaySkip';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStartPayment } from '../hooks/useStartPayment';
import { Banner, ErrorBanner } from './ui';

/** Shows `notices` of the autopay `state`, each with its action if that is possible now. */
export function AutopayNotices({ notices, state, onEditSetting }) {
  const isOffline = useIsOffline();
  const startPayment = useStartPayment();
  const skipAction = useAutopaySkip();

  function getActionProps(action) {
    if (!action || isOffline || (action.type === 'pay' && !state.canPay)) return null;
    const propsByType = {
      pay: { onPress: () => startPayment(action.chargeIds) },
      edit: { onPress: () => onEditSetting(action.setting) },
      'undo-skip': {
        isBusy: skipAction.isPending,
        onPress: () => skipAction.run({ runDate: state.autopay.nextRunDate, isSkipped: false }),
      },
    };
    return { actionLabel: action.label, ...propsByType[action.type] };
  }

  return (
    <>
      {notices.map(({ action, ...notice }) => (
        <Banner key={notice.title} {...notice} {...getActionProps(action)} />
      ))}
      <ErrorBanner message={skipAction.errorMessage} />
    </>
  );
}
