import { useEffect } from 'react';
import { t } from '../../functions/domain/translation';
import { BrandScreen } from '../components/BrandScreen';
import { Button } from '../components/ui';
import { useLanguage, useServices } from '../context/AppContext';

export default function RecoveryScreen({ resetErrorBoundary }) {
  const { hideSplashScreen } = useServices();
  useLanguage();
  useEffect(() => void hideSplashScreen(), [hideSplashScreen]);
  return (
    <BrandScreen
      title={t('Something went wrong')}
      message={t(
        'We’ve been told about it. Your drafts and anything waiting to send are safe on this phone.',
      )}
    >
      <Button label={t('Reopen Porchlight')} variant="accent" onPress={resetErrorBoundary} />
    </BrandScreen>
  );
}
