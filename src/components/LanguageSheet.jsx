import { useStore } from 'zustand';
import { CATALOGUES, t } from '../../functions/domain/translation';
import { useAppStores, useSession } from '../context/AppContext';
import { RadioRow, RowGroup, Sheet } from './ui';

/** Each language is named in itself, so that a tenant finds it from any other. */
export function LanguageSheet({ isOpen, onClose }) {
  const { languageStore } = useAppStores();
  const chosenLanguage = useStore(languageStore, (state) => state.chosenLanguage);
  const uid = useSession((state) => state.user?.uid ?? null);
  return (
    <Sheet isOpen={isOpen} title={t('Language')} onClose={onClose}>
      <RowGroup role="radiogroup">
        {[null, ...Object.keys(CATALOGUES)].map((language) => (
          <RadioRow
            key={String(language)}
            title={language ? CATALOGUES[language].name : t('Phone’s language')}
            isSelected={language === chosenLanguage}
            onPress={() => {
              languageStore.chooseLanguage(language, uid);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
