import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { ListRow, RadioRow, RowGroup, Sheet } from '../../components/ui';
import { useAppStores, useDevice } from '../../context/AppContext';

const getAppearanceLabels = () => ({
  system: t('Match my phone'),
  light: t('Light', { context: 'appearance' }),
  dark: t('Dark'),
});

export function AppearanceRow() {
  const { setAppearance } = useAppStores();
  const appearance = useDevice((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('Appearance')}
        subtitle={getAppearanceLabels()[appearance]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('Appearance')} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup">
          {Object.entries(getAppearanceLabels()).map(([value, label]) => (
            <RadioRow
              key={value}
              title={label}
              isSelected={value === appearance}
              onPress={() => setAppearance(value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
