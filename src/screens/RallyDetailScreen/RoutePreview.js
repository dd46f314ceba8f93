import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { AppText, Card, IconButton, LoadingView, RouteMap, useReviewMap } from '../../components';
import { colors, spacing } from '../../theme';

export function RoutePreview({ rallyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chunks, pins, region, status } = useReviewMap(rallyId);

  if (!region && status !== 'loading') {
    return (
      <Card style={styles.placeholder}>
        <Icon source="map-marker-off-outline" size={28} color={colors.mutedText} />
        <AppText color={colors.mutedText} align="center">
          {t(status === 'error' ? 'map.routeFailed' : 'detail.noRoute')}
        </AppText>
      </Card>
    );
  }
  if (!region) {
    return (
      <Card style={styles.map}>
        <LoadingView />
      </Card>
    );
  }
  return (
    <Card style={styles.map}>
      <View style={[StyleSheet.absoluteFill, styles.inert]}>
        <RouteMap
          initialRegion={region}
          target={region}
          chunks={chunks}
          pins={pins}
          isInteractive={false}
        />
      </View>
      <IconButton
        variant="secondary"
        icon="arrow-expand"
        label={t('detail.expandMap')}
        style={styles.expand}
        onPress={() => navigation.navigate('RallyMap', { rallyId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 250, backgroundColor: colors.mapBackground },
  placeholder: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  inert: { pointerEvents: 'none' },
  expand: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
