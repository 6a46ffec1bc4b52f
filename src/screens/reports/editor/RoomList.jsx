import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { REPORT_LIMITS } from '../../../../functions/domain/conditionReports';
import { t } from '../../../../functions/domain/translation';
import {
  Banner,
  Button,
  Card,
  HeaderButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Text,
} from '../../../components/ui';
import { useTenantStores } from '../../../context/AppContext';
import { useColors } from '../../../context/AppearanceContext';
import { useAction } from '../../../hooks/useAction';
import { useConfirm } from '../../../hooks/useConfirm';
import { useScreenNavigation } from '../../../hooks/useScreenNavigation';
import { RADII } from '../../../theme/tokens';
import { createRoom, isRoomDone } from '../../../utils/reportContent';
import {
  describeMetersAndKeys,
  describeProgress,
  describeRoom,
} from '../../../utils/reportDraftPresentation';
import { getReportTitle } from '../../../utils/sentReportPresentation';
import { AddRow } from './NameSheet';

const SEGMENT_STYLE = { flex: 1, height: 4, borderRadius: RADII.pill };

function ProgressCard({ rooms, hasDraft }) {
  const { accent, border } = useColors();
  const doneCount = rooms.filter(isRoomDone).length;
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="strong">{describeProgress(rooms)}</Text>
        <Text variant="secondary">{hasDraft ? t('Saved on this phone') : t('Saves as you go')}</Text>
      </Row>
      <Row gap="xs" aria-hidden>
        {rooms.map(({ id }, index) => (
          <View key={id} style={[SEGMENT_STYLE, { backgroundColor: index < doneCount ? accent : border }]} />
        ))}
      </Row>
    </Card>
  );
}

/** The editor's overview. `draft` is the result of `useReportDraft`, and has `content`. */
export function RoomList({ kind, draft }) {
  const navigation = useNavigation();
  const { closeScreen } = useScreenNavigation();
  const { drafts } = useTenantStores();
  const askConfirmation = useConfirm();
  const { content, attachments, hasDraft } = draft;
  const discardAction = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('Discard this report?'),
      message: t('What you noted and its photos will be removed.'),
      confirmLabel: t('Discard report'),
      cancelLabel: t('Keep editing'),
    });
    if (!isConfirmed) return;
    await drafts.discardDraft(draft.draftKey);
    closeScreen();
  });

  return (
    <Screen
      title={getReportTitle(kind)}
      action={
        hasDraft && (
          <HeaderButton icon="trash-outline" label={t('Discard this draft')} onPress={discardAction.run} />
        )
      }
      footer={
        <>
          <Button
            label={t('Review and send')}
            onPress={() => navigation.navigate('ReportReview', { kind })}
          />
          <Text variant="secondary" isCentered>
            {t('Once sent, it is dated and nobody can edit it in the app.')}
          </Text>
        </>
      }
    >
      {kind === 'move_out' && !draft.moveInReport && (
        <Banner
          message={t('There’s no move-in report on this phone, so this started from the standard rooms.')}
        />
      )}
      <ProgressCard rooms={content.rooms} hasDraft={hasDraft} />
      <RowGroup>
        {content.rooms.map((room) => (
          <ListRow
            key={room.id}
            title={room.name}
            {...describeRoom(room, attachments)}
            onPress={() => navigation.navigate('ReportRoom', { kind, roomId: room.id })}
          />
        ))}
        <AddRow
          title={t('Add a room')}
          isFull={content.rooms.length >= REPORT_LIMITS.roomCount}
          limitCode="too-many-rooms"
          onAdd={(entry) => draft.updateContent(({ rooms }) => ({ rooms: [...rooms, createRoom(entry)] }))}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="speedometer-outline"
          title={t('Meters and keys')}
          subtitle={describeMetersAndKeys(content, attachments)}
          onPress={() => navigation.navigate('ReportMeters', { kind })}
        />
      </RowGroup>
    </Screen>
  );
}
