import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Button, Card, StateView, StatusLabel, TestsLoadGate } from '../../../components';
import { selectCurrentTest } from '../../../redux';
import { spacing } from '../../../theme';
import { ActiveTest } from './ActiveTest';
import { FinishedTest } from './FinishedTest';

function NoTests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView icon="timer-outline" title={t('tests.emptyTitle')} body={t('tests.emptyBody')}>
      <Button
        icon="plus"
        label={t('tests.add')}
        onPress={() => navigation.navigate('TestEditor')}
      />
    </StateView>
  );
}

function PanelHeader({ test, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: isCompact ? spacing.xs : spacing.md }]}>
      <View style={styles.title}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {test?.name ?? t('chronometer.title')}
        </AppText>
        {test ? <StatusLabel status={test.state} /> : null}
      </View>
      <Button
        variant={isCompact ? 'text' : 'secondary'}
        icon="format-list-numbered"
        label={t('tests.title')}
        onPress={() => navigation.navigate('TestList')}
      />
    </View>
  );
}

function PanelBody({ test, geometry }) {
  if (!test) return <NoTests />;
  if (test.state === 'finished') return <FinishedTest test={test} />;
  return <ActiveTest test={test} geometry={geometry} />;
}

export function ChronometerPanel({ geometry }) {
  const test = useSelector(selectCurrentTest);
  return (
    <Card style={styles.panel}>
      <PanelHeader test={test} isCompact={geometry.isCompact} />
      <TestsLoadGate>
        <PanelBody test={test} geometry={geometry} />
      </TestsLoadGate>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, marginHorizontal: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
