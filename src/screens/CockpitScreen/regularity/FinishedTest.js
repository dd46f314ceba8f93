import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Button, RunResults } from '../../../components';
import { formatSeconds } from '../../../format';
import { armTest, selectNextTest } from '../../../redux';
import { getTotalErrorMs } from '../../../regularity';
import { spacing } from '../../../theme';

export function FinishedTest({ test }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const nextTest = useSelector(selectNextTest);

  return (
    <>
      <ScrollView contentContainerStyle={styles.results}>
        <AppText variant="heading">
          {t('results.totalError', { error: formatSeconds(getTotalErrorMs(test.run)) })}
        </AppText>
        <RunResults run={test.run} />
      </ScrollView>
      <View style={styles.actions}>
        <Button
          isLarge
          variant="raised"
          label={t('chronometer.runAgain')}
          style={styles.action}
          onPress={() => dispatch(armTest(test.id))}
        />
        {nextTest ? (
          <Button
            isLarge
            label={t('chronometer.nextTest', { name: nextTest.name })}
            style={[styles.action, styles.mainAction]}
            onPress={() => dispatch(armTest(nextTest.id))}
          />
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  action: { flex: 1 },
  mainAction: { flex: 1.5 },
});
