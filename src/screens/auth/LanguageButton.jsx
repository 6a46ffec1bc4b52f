import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getCatalogue, t } from '../../../functions/domain/translation';
import { LanguageSheet } from '../../components/LanguageSheet';
import { Icon, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../theme/tokens';

export function LanguageButton() {
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getCatalogue();
  return (
    <>
      <Touchable
        label={t('Language, {{name}}', { name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="globe-outline" size={20} color="onBrand" />
        <Text variant="strong" color="onBrand">
          {name}
        </Text>
      </Touchable>
      <LanguageSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 44, minWidth: 44 },
});
