import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppDialog,
  AppText,
  Button,
  Card,
  Chevron,
  IconButton,
  ListRow,
  Logo,
  Screen,
  ScreenScrollView,
} from '../../components';
import { formatApproximateDistance } from '../../format';
import {
  selectIsRallyActive,
  selectLocationAccess,
  selectRally,
  selectUnits,
  showToast,
  startRally,
  stopRally,
  useStorageSummaryQuery,
} from '../../redux';
import { colors, spacing } from '../../theme';
import { AutoEndNotice, LocationNotice } from './Notices';
import { ResumeCard } from './ResumeCard';
import { StartDial } from './StartDial';

const BLOCKING_ACCESS = ['denied', 'approximate', 'servicesOff'];

function HistoryLink({ summary, onPress }) {
  const { t } = useTranslation();
  const units = useSelector(selectUnits);
  const description = summary?.rallyCount
    ? `${t('common.rallyCount', { count: summary.rallyCount })} · ${formatApproximateDistance(summary.totalM, units)}`
    : t('home.historyEmpty');
  return (
    <Card>
      <ListRow
        icon="history"
        iconColor={colors.primary}
        title={t('history.title')}
        description={summary ? description : ' '}
        trailing={<Chevron />}
        onPress={onPress}
      />
    </Card>
  );
}

function ActiveRallyDialog({ onResume, onReplace, onClose }) {
  const { t } = useTranslation();
  const { name } = useSelector(selectRally);
  return (
    <AppDialog
      title={t('home.activeTitle')}
      body={t('home.activeBody', { name })}
      onDismiss={onClose}
    >
      <Button label={t('home.resumeIt')} onPress={onResume} />
      <Button variant="danger" label={t('home.endAndStart')} onPress={onReplace} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </AppDialog>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRallyActive = useSelector(selectIsRallyActive);
  const access = useSelector(selectLocationAccess);
  const { data: summary } = useStorageSummaryQuery();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isBlocked = BLOCKING_ACCESS.includes(access);

  function openCockpit() {
    setIsDialogOpen(false);
    navigation.navigate('Cockpit');
  }

  async function startNewRally() {
    try {
      if (await dispatch(startRally())) openCockpit();
    } catch {
      dispatch(showToast('errors.startFailed'));
    }
  }

  async function replaceRally() {
    setIsDialogOpen(false);
    await dispatch(stopRally());
    await startNewRally();
  }

  return (
    <Screen>
      <View style={styles.header}>
        <Logo size={40} />
        <AppText variant="display" role="heading" style={styles.name}>
          Kilomark
        </AppText>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScreenScrollView contentStyle={styles.content}>
        <StartDial
          isDisabled={isBlocked}
          onPress={isRallyActive ? () => setIsDialogOpen(true) : startNewRally}
        />
        {isBlocked ? <LocationNotice access={access} /> : null}
        {summary?.latestRally?.endReason === 'auto_idle' ? (
          <AutoEndNotice rally={summary.latestRally} />
        ) : null}
        {isRallyActive ? <ResumeCard /> : null}
        <HistoryLink summary={summary} onPress={() => navigation.navigate('History')} />
      </ScreenScrollView>
      {isDialogOpen && isRallyActive ? (
        <ActiveRallyDialog
          onResume={openCockpit}
          onReplace={replaceRally}
          onClose={() => setIsDialogOpen(false)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
  content: { flexGrow: 1 },
});
