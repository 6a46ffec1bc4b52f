import { useState } from 'react';
import { getCatalogue, t } from '../../../functions/domain/translation';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ui';

export function LanguageRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('Language')}
        subtitle={getCatalogue().name}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
