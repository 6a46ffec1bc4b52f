import { useState } from 'react';
import { REPORT_LIMITS } from '../../../../functions/domain/conditionReports';
import { t } from '../../../../functions/domain/translation';
import { Button, HeaderButton, RowGroup } from '../../../components/ui';
import { useScreenNavigation } from '../../../hooks/useScreenNavigation';
import { createItem, removeById, updateById } from '../../../utils/reportContent';
import { ItemCard } from './ItemCard';
import { AddRow, NameSheet } from './NameSheet';
import { SectionScreen } from './SectionScreen';
import { useReportDraft } from './useReportDraft';

export default function ReportRoomScreen({ route }) {
  const { kind, roomId } = route.params;
  const { closeScreen } = useScreenNavigation();
  const draft = useReportDraft(kind);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const room = draft.content?.rooms.find(({ id }) => id === roomId);
  // The screen stays mounted during its closing transition after the room is removed.
  if (!room) return <SectionScreen kind={kind} draftKey={draft.draftKey} title={t('Room removed')} />;

  const { name, items } = room;
  const uncheckedCount = items.filter(({ condition }) => !condition).length;
  const updateRoom = (changes) =>
    draft.updateContent(({ rooms }) => ({ rooms: updateById(rooms, roomId, changes) }));
  const markRestGood = () =>
    updateRoom({ items: items.map((item) => ({ ...item, condition: item.condition ?? 'good' })) });

  async function removeRoom() {
    const getChanges = ({ rooms }) => ({ rooms: removeById(rooms, roomId) });
    if (await draft.removeEntries({ name, entries: items, getChanges })) closeScreen();
  }

  return (
    <SectionScreen
      kind={kind}
      draftKey={draft.draftKey}
      title={name}
      action={
        <HeaderButton
          icon="create-outline"
          label={t('Rename or remove this room')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {items.map((item) => (
        <ItemCard key={item.id} draft={draft} roomId={roomId} item={item} />
      ))}
      {uncheckedCount > 0 && (
        <Button
          label={uncheckedCount === items.length ? t('Mark all as good') : t('Mark the rest as good')}
          icon="checkmark-done"
          variant="outline"
          onPress={markRestGood}
        />
      )}
      <RowGroup>
        <AddRow
          title={t('Add an item')}
          isFull={items.length >= REPORT_LIMITS.itemCountPerRoom}
          limitCode="too-many-items"
          onAdd={(entry) => updateRoom({ items: [...items, createItem(roomId, entry)] })}
        />
      </RowGroup>
      <NameSheet
        isOpen={isSheetOpen}
        title={t('Rename or remove')}
        name={name}
        removeLabel={t('Remove this room')}
        onClose={() => setIsSheetOpen(false)}
        onSave={(newName) => updateRoom({ name: newName })}
        onRemove={removeRoom}
      />
    </SectionScreen>
  );
}
