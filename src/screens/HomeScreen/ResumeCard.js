import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Button, Card, Digits, StatusLabel } from '../../components';
import { useLiveReading } from '../../hooks';
import { selectRally, selectRallyStatus } from '../../redux';
import { colors, spacing } from '../../theme';

function LiveTotal() {
  const { totalText, units } = useLiveReading();
  return <Digits value={totalText} unit={units} size={34} unitSize={16} />;
}

export function ResumeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useSelector(selectRally);
  const status = useSelector(selectRallyStatus);
  return (
    <Card style={styles.card}>
      <View>
        <StatusLabel status={status} />
        <AppText variant="heading" numberOfLines={1}>
          {name}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.total}>
          <LiveTotal />
        </View>
        <Button
          variant="text"
          label={t('tests.title')}
          style={styles.testsButton}
          onPress={() => navigation.navigate('TestList')}
        />
        <Button label={t('home.resume')} onPress={() => navigation.navigate('Cockpit')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.xs, backgroundColor: colors.primaryContainer },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  total: { flexGrow: 1 },
  testsButton: { paddingHorizontal: spacing.sm },
});
