import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  DeleteRallyDialog,
  ErrorText,
  IconButton,
  NameDialog,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components';
import { renameRally, selectHasSaveFailed, useRallyDetailQuery } from '../../redux';
import { spacing } from '../../theme';
import { DistanceBreakdown } from './DistanceBreakdown';
import { ExportButtons } from './ExportButtons';
import { NoteList } from './NoteList';
import { RallySummary } from './RallySummary';
import { RoutePreview } from './RoutePreview';
import { TestResults } from './TestResults';

export function RallyDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { rallyId } = route.params;
  const detailQuery = useRallyDetailQuery(rallyId);
  const rally = detailQuery.data?.rally;
  const unsavedText = useSelector(selectHasSaveFailed) ? t('detail.unsaved') : undefined;
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  return (
    <Screen>
      <ScreenHeader title={rally?.name ?? ''}>
        {rally ? (
          <IconButton
            icon="pencil-outline"
            label={t('detail.rename')}
            onPress={() => setDialog('rename')}
          />
        ) : null}
      </ScreenHeader>
      <QueryView query={detailQuery} errorBody={unsavedText}>
        {({ tests, correctionCount }) => (
          <ScreenScrollView>
            <ErrorText>{unsavedText}</ErrorText>
            <RoutePreview rallyId={rallyId} />
            <RallySummary rally={rally} />
            <ExportButtons rally={rally} />
            <NoteList rallyId={rallyId} />
            <TestResults tests={tests} />
            <DistanceBreakdown rally={rally} correctionCount={correctionCount} />
            <Button
              isLarge
              variant="danger"
              icon="trash-can-outline"
              label={t('detail.delete')}
              style={styles.deleteButton}
              onPress={() => setDialog('delete')}
            />
          </ScreenScrollView>
        )}
      </QueryView>
      {dialog === 'rename' ? (
        <NameDialog
          title={t('detail.rename')}
          initialName={rally.name}
          onSave={(name) => dispatch(renameRally(rallyId, name))}
          onClose={closeDialog}
        />
      ) : null}
      {dialog === 'delete' ? (
        <DeleteRallyDialog rally={rally} onDeleted={navigation.goBack} onClose={closeDialog} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: spacing.md },
});
