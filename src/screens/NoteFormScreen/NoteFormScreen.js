import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppText,
  Button,
  DeleteNoteDialog,
  Digits,
  DiscardDialog,
  ErrorText,
  getIntervalColor,
  MessageBar,
  ResetButton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  TextField,
  useUndoMessage,
} from '../../components';
import { countCharacters, MAX_NOTE_LENGTH } from '../../format';
import { useAsyncAction, useDiscardGuard, useLiveReading } from '../../hooks';
import { draftChanged, saveNoteDraft, selectIsRallyActive, selectNoteDraft } from '../../redux';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { NoteLocation } from './NoteLocation';
import { PhotoField } from './PhotoField';
import { TypeSelector } from './TypeSelector';

function IntervalResetButton() {
  const reading = useLiveReading();
  return (
    <ResetButton testID="form-reset" style={styles.reset}>
      <Digits
        testID="form-interval"
        value={reading.intervalText}
        size={30}
        color={getIntervalColor(reading)}
      />
      <Icon source="restore" size={24} color={colors.primary} />
    </ResetButton>
  );
}

function NoteTextField({ text, onChange }) {
  const { t } = useTranslation();
  const length = countCharacters(text);
  const excessCount = length - MAX_NOTE_LENGTH;
  return (
    <TextField
      multiline
      label={t('note.text')}
      placeholder={t('note.placeholder')}
      value={text}
      error={excessCount > 0 && t('note.tooLong', { count: excessCount })}
      footer={
        <AppText variant="caption" align="right" style={styles.counter}>
          {`${length} / ${MAX_NOTE_LENGTH}`}
        </AppText>
      }
      onChangeText={onChange}
    />
  );
}

function NoteForm({ draft: { note, isNew, isDirty, isPositionStale } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRallyActive = useSelector(selectIsRallyActive);
  const undoMessage = useUndoMessage();
  const guard = useDiscardGuard(isDirty);
  const { runAction, isBusy, hasFailed } = useAsyncAction();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleSave() {
    if (await runAction(() => dispatch(saveNoteDraft()))) guard.leaveAfterSave();
  }

  return (
    <Screen>
      <ScreenHeader isForm title={t(isNew ? 'note.addTitle' : 'note.editTitle')}>
        {isRallyActive ? <IntervalResetButton /> : null}
      </ScreenHeader>
      <ScreenScrollView contentStyle={styles.content}>
        <TypeSelector value={note.type} onChange={(type) => dispatch(draftChanged({ type }))} />
        <NoteTextField text={note.text} onChange={(text) => dispatch(draftChanged({ text }))} />
        <PhotoField fileName={note.photoUri} />
        <NoteLocation note={note} isStale={isPositionStale} />
        {isNew ? null : (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('note.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {undoMessage ? <MessageBar message={undoMessage} /> : null}
        <ErrorText>{hasFailed && t('errors.saveFailed')}</ErrorText>
        <Button
          isLarge
          label={t('note.save')}
          isBusy={isBusy}
          disabled={countCharacters(note.text) > MAX_NOTE_LENGTH}
          onPress={handleSave}
        />
      </ScreenFooter>
      <DiscardDialog guard={guard} />
      {isDeleting ? (
        <DeleteNoteDialog
          note={note}
          onDeleted={guard.leaveAfterSave}
          onClose={() => setIsDeleting(false)}
        />
      ) : null}
    </Screen>
  );
}

export function NoteFormScreen() {
  const draft = useSelector(selectNoteDraft);
  // The form keeps showing its last content while it slides away.
  const [visibleDraft, setVisibleDraft] = useState(draft);
  if (draft.note && draft !== visibleDraft) setVisibleDraft(draft);
  return <NoteForm draft={visibleDraft} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  reset: { height: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radii.button },
  counter: { marginVertical: spacing.sm },
});
