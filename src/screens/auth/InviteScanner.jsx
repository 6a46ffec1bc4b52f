import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { Intro } from '../../components/Intro';
import { Text } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { RADII } from '../../theme/tokens';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Asks for the camera when it mounts, and points to the manual field if that is denied. */
export function InviteScanner({ onScan }) {
  const styles = useStyles(buildStyles);
  const isFocused = useIsFocused();
  const [permission] = useCameraPermissions({ request: true });
  if (!permission) return null;
  if (!permission.granted) {
    return (
      <Intro
        icon="keypad-outline"
        title={t('Type your code')}
        message={t('It’s printed beside the QR code on your invite.')}
      />
    );
  }
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('Camera view for scanning the invite')}
        style={styles.viewfinder}
      >
        {isFocused && (
          <CameraView
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={({ data }) => onScan(data)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
      </View>
      <Text color="textSecondary" isCentered>
        {t('Point your camera at the invite’s QR code, or type the code below.')}
      </Text>
    </>
  );
}

const buildStyles = (colors) => ({
  viewfinder: {
    aspectRatio: 1.25,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.large,
    backgroundColor: colors.backdrop,
  },
  target: {
    height: '70%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADII.sheet,
    borderColor: colors.accent,
  },
});
