import { ActivityIndicator } from 'react-native';
import { t } from '../../../functions/domain/translation';
import { Row, Text } from '../../components/ui';
import { useColors } from '../../context/AppearanceContext';

export function ImportIndicator() {
  return (
    <Row gap="sm">
      <ActivityIndicator color={useColors().textSecondary} />
      <Text variant="secondary">{t('Preparing photos…')}</Text>
    </Row>
  );
}
