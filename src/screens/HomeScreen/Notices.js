import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Button, Card } from '../../components';
import { formatTimeOfDay } from '../../format';
import { cockpitChanged, requestFullLocationAccess, selectCockpit } from '../../redux';
import { colors, spacing } from '../../theme';

function NoticeCard({ icon, title, body, actionLabel, onAction }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon source={icon} size={24} color={colors.warning} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color={colors.onWarningContainer}>
            {body}
          </AppText>
        </View>
      </View>
      <Button variant="warning" label={actionLabel} onPress={onAction} />
    </Card>
  );
}

export function LocationNotice({ access }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <NoticeCard
      icon="map-marker-off-outline"
      title={t(`location.${access}.title`)}
      body={t(`location.${access}.body`)}
      actionLabel={t('common.openSettings')}
      onAction={() => dispatch(requestFullLocationAccess())}
    />
  );
}

/** Reports the automatic end of the latest rally, until the user first leaves Home. */
export function AutoEndNotice({ rally }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { acknowledgedAutoEndRallyId } = useSelector(selectCockpit);
  const rallyId = rally.id;

  useFocusEffect(
    useCallback(
      () => () => dispatch(cockpitChanged({ acknowledgedAutoEndRallyId: rallyId })),
      [dispatch, rallyId],
    ),
  );

  if (acknowledgedAutoEndRallyId === rallyId) return null;
  return (
    <NoticeCard
      icon="weather-night"
      title={t('home.autoEndTitle')}
      body={t('home.autoEndBody', { name: rally.name, time: formatTimeOfDay(rally.endedAt) })}
      actionLabel={t('home.viewRally')}
      onAction={() => navigation.navigate('RallyDetail', { rallyId })}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, backgroundColor: colors.warningContainer },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
