import { useState } from 'react';
import { t } from '../../../../functions/domain/translation';
import { Card, IconButton, Row, Text } from '../../../components/ui';
import { SPACING } from '../../../theme/tokens';
import { removeById, updateById } from '../../../utils/reportContent';
import { NameSheet } from './NameSheet';

const HEADER_STYLE = { marginVertical: -SPACING.sm, marginRight: -SPACING.sm };

/** Returns the operations on one entry. `getChanges(content, updateEntries)` applies `updateEntries` to its list. */
export function createEntryActions(draft, entry, getChanges) {
  return {
    updateEntry: (changes) =>
      draft.updateContent((content) =>
        getChanges(content, (entries) => updateById(entries, entry.id, changes)),
      ),
    removeEntry: () =>
      draft.removeEntries({
        name: entry.name,
        entries: [entry],
        getChanges: (content) => getChanges(content, (entries) => removeById(entries, entry.id)),
      }),
  };
}

/** The card of an item, a meter or a key. `actions` is the result of `createEntryActions`. */
export function EntryCard({ entry, actions, children }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <Row isSpread style={HEADER_STYLE}>
        <Text variant="strong" role="heading">
          {entry.name}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('Rename or remove {{name}}', { name: entry.name })}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {children}
      <NameSheet
        isOpen={isSheetOpen}
        title={t('Rename or remove')}
        name={entry.name}
        removeLabel={t('Remove from the report')}
        onClose={() => setIsSheetOpen(false)}
        onSave={(name) => actions.updateEntry({ name })}
        onRemove={actions.removeEntry}
      />
    </Card>
  );
}
