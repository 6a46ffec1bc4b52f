import { t } from '../../../functions/domain/translation';
import { MissingPhotosSheet } from '../../components/MissingPhotosSheet';
import { HeaderButton } from '../../components/ui';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useParties } from '../../hooks/useParties';
import { useRecordShare } from '../../hooks/useRecordShare';

export function ShareRecordButton({ request }) {
  const { recordExports } = useTenantStores();
  const tenancyId = useTenancy().id;
  const clock = useHomeClock();
  const parties = useParties();
  const recordShare = useRecordShare({
    readRecord: (signal) => recordExports.readRequestRecord({ request, tenancyId, signal }),
    shareRecord: (record, signal) => recordExports.shareRequestRecord({ record, parties, clock, signal }),
  });
  return (
    <>
      <HeaderButton
        icon="share-outline"
        label={request.isQuestion ? t('Share question record') : t('Share repair record')}
        isBusy={recordShare.isPending}
        onPress={recordShare.startShare}
      />
      <MissingPhotosSheet recordShare={recordShare} />
    </>
  );
}
