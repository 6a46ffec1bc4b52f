import { useState } from 'react';
import { t } from '../../../functions/domain/translation';
import { ListRow, RadioRow, RowGroup, Sheet } from '../../components/ui';
import { useAppStores, useDevice } from '../../context/AppContext';

const APPEARANCE_LABELS = { system: 'Match my phone', light: 'Light', dark: 'Dark' };

export function AppearanceRow() {
  const { setAppearance } = useAppStores();
  const appearance = useDevice((state) => state.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('Appearance')}
        subtitle={APPEARANCE_LABELS[appearance]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('Appearance')} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup">
          {Object.entries(APPEARANCE_LABELS).map(([value, label]) => (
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
