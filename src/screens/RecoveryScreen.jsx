import { useEffect } from 'react';
import { BrandScreen } from '../components/BrandScreen';
import { Button } from '../components/ui';
import { useServices } from '../context/AppContext';

export default function RecoveryScreen({ resetErrorBoundary }) {
  const { hideSplashScreen } = useServices();
  useEffect(() => void hideSplashScreen(), [hideSplashScreen]);
  return (
    <BrandScreen
      title="Something went wrong"
      message="We’ve been told about it. Your drafts and anything waiting to send are safe on this phone."
    >
      <Button label="Reopen Porchlight" variant="accent" onPress={resetErrorBoundary} />
    </BrandScreen>
  );
}
