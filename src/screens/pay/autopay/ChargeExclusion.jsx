import { LIMITS } from '../../../../functions/domain/schemas';
import { t } from '../../../../functions/domain/translation';
import { Banner, ErrorBanner, RowGroup, SwitchRow } from '../../../components/ui';
import { useApi, useTenancy } from '../../../context/AppContext';
import { useAutopayChange } from '../../../hooks/useAutopayChange';
import { useAutopayState } from '../../../hooks/useAutopayState';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { describeDebitForCharge } from '../../../utils/autopayPresentation';

const getExclusionErrorMessages = () => ({
  'charge-unavailable': t('Your landlord has just removed this charge.'),
  'too-many-charges': t('You can leave out up to {{limit}} charges. Pay or include one first.', {
    limit: LIMITS.chargeCount,
  }),
});

/** The switch that leaves a payable charge out of autopay. It renders nothing while autopay is off. */
export function ChargeExclusion({ chargeId }) {
  const api = useApi();
  const tenancyId = useTenancy().id;
  const isOffline = useIsOffline();
  const { autopay, forecast, currency } = useAutopayState();
  const excludeAction = useAutopayChange({
    sendChange: (isExcluded) => api.setChargeExcluded({ tenancyId, chargeId, isExcluded }),
    isApplied: ({ excludedChargeIds }, isExcluded) => excludedChargeIds.includes(chargeId) === isExcluded,
    messages: getExclusionErrorMessages(),
  });

  if (!autopay?.enabled) return null;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title={t('Leave out of autopay')}
          subtitle={
            isOffline ? t('You need a connection to change this') : t('It stays due until you pay it')
          }
          value={autopay.excludedChargeIds.includes(chargeId)}
          isDisabled={isOffline}
          isBusy={excludeAction.isPending}
          onChange={excludeAction.run}
        />
      </RowGroup>
      <ErrorBanner message={excludeAction.errorMessage} />
      {forecast && <Banner message={describeDebitForCharge(forecast, chargeId, currency)} />}
    </>
  );
}
