import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ListRow, RunResults, SectionLabel } from '../../components';
import { formatSeconds, formatTimeOfDay } from '../../format';
import { getTotalErrorMs } from '../../regularity';
import { spacing } from '../../theme';

function RunSection({ run, number, isOnlyRun }) {
  const { t } = useTranslation();
  const startTime = formatTimeOfDay(run.startedAt);
  return (
    <View style={styles.run}>
      <View style={styles.runHeader}>
        <AppText variant="caption">
          {isOnlyRun ? startTime : `${t('results.run', { number })} · ${startTime}`}
        </AppText>
        <AppText variant="caption">
          {t('results.totalError', { error: formatSeconds(getTotalErrorMs(run)) })}
        </AppText>
      </View>
      <RunResults run={run} />
    </View>
  );
}

export function TestResults({ tests }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t('results.title')}</SectionLabel>
      {tests.length === 0 ? (
        <Card style={styles.emptyCard}>
          <ListRow icon="timer-outline" description={t('detail.noTests')} />
        </Card>
      ) : null}
      {tests.map(({ id, name, runs }) => (
        <Card key={id} style={styles.card}>
          <AppText variant="heading">{name}</AppText>
          {runs.length === 0 ? (
            <AppText variant="caption" style={styles.run}>
              {t('results.notRun')}
            </AppText>
          ) : null}
          {runs.map((run, index) => (
            <RunSection key={run.id} run={run} number={index + 1} isOnlyRun={runs.length === 1} />
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingBottom: spacing.xs },
  emptyCard: { paddingVertical: spacing.xs },
  run: { gap: spacing.xs, marginBottom: spacing.sm },
  runHeader: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
