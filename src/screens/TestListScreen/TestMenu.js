import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BottomSheet, DeleteDialog, ListRow, NameDialog } from '../../components';
import { deleteTest, saveTest } from '../../redux';
import { colors } from '../../theme';

export function TestMenu({ test, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState(null);

  function openEditor() {
    onClose();
    navigation.navigate('TestEditor', { testId: test.id });
  }

  if (dialog === 'rename') {
    return (
      <NameDialog
        title={t('tests.renameTitle')}
        initialName={test.name}
        onSave={(name) => dispatch(saveTest({ ...test, name }))}
        onClose={onClose}
      />
    );
  }
  if (dialog === 'delete') {
    return (
      <DeleteDialog
        title={t('common.deleteNamed', { name: test.name })}
        body={t('tests.deleteBody')}
        onDelete={() => dispatch(deleteTest(test.id))}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={test.name} onClose={onClose}>
      {test.state === 'running' ? (
        <ListRow
          icon="timer-outline"
          title={t('tests.runningTitle')}
          description={t('tests.runningBody')}
        />
      ) : (
        <>
          <ListRow icon="timer-edit-outline" title={t('tests.editTimes')} onPress={openEditor} />
          <ListRow
            icon="pencil-outline"
            title={t('common.rename')}
            onPress={() => setDialog('rename')}
          />
          <ListRow
            icon="trash-can-outline"
            title={t('common.delete')}
            titleColor={colors.error}
            onPress={() => setDialog('delete')}
          />
        </>
      )}
    </BottomSheet>
  );
}
