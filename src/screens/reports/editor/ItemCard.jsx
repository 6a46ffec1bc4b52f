import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../../../functions/domain/translation';
import { Banner, Button, Chips, TextField } from '../../../components/ui';
import { getNoteError, updateById } from '../../../utils/reportContent';
import {
  describePhotoCount,
  getConditionLabel,
  isProblem,
  joinDetails,
  listConditionOptions,
} from '../../../utils/reportDraftPresentation';
import { createEntryActions, EntryCard } from './EntryCard';
import { EntryPhotos } from './EntryPhotos';

function MoveInFinding({ item: { condition, note, photos } }) {
  const navigation = useNavigation();
  const summary = joinDetails([getConditionLabel(condition), note, describePhotoCount(photos.length)]);
  const openPhotos = () => navigation.navigate('PhotoViewer', { photos, index: 0 });
  const canOpenPhotos = photos.length > 0 && photos.every(({ fileUrl }) => fileUrl);
  return (
    <Banner
      icon="time-outline"
      message={t('At move-in: {{finding}}', { finding: summary })}
      {...(canOpenPhotos && { actionLabel: t('See photos'), onPress: openPhotos })}
    />
  );
}

export function ItemCard({ draft, roomId, item }) {
  const [isNoteOpen, setIsNoteOpen] = useState(Boolean(item.note));
  const actions = createEntryActions(draft, item, ({ rooms }, updateItems) => ({
    rooms: updateById(rooms, roomId, { items: updateItems(rooms.find(({ id }) => id === roomId).items) }),
  }));
  const moveInItem = draft.moveInReport?.rooms
    .find(({ id }) => id === roomId)
    ?.items.find(({ id }) => id === item.id);

  function handleConditionChange(condition) {
    if (isProblem({ condition })) setIsNoteOpen(true);
    actions.updateEntry({ condition: condition === item.condition ? null : condition });
  }

  return (
    <EntryCard entry={item} actions={actions}>
      {moveInItem && <MoveInFinding item={moveInItem} />}
      <Chips
        label={t('Condition of {{name}}', { name: item.name })}
        options={listConditionOptions()}
        value={item.condition}
        onChange={handleConditionChange}
        isWrapping
      />
      {isNoteOpen && (
        <TextField
          label={t('Note')}
          aria-label={t('Note for {{name}}', { name: item.name })}
          placeholder={t('What you see, and where')}
          multiline
          value={item.note}
          error={getNoteError(item)}
          onChangeText={(note) => actions.updateEntry({ note })}
        />
      )}
      <EntryPhotos draft={draft} entry={item}>
        {!isNoteOpen && (
          <Button
            label={t('Add a note')}
            aria-label={t('Add a note for {{name}}', { name: item.name })}
            icon="create-outline"
            variant="plain"
            onPress={() => setIsNoteOpen(true)}
          />
        )}
      </EntryPhotos>
    </EntryCard>
  );
}
