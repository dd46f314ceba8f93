import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';

import { AppText, BareTextInput, Divider, IconButton, ListRow } from '../../components';
import { formatApproximateDistance } from '../../format';
import { selectIsOffline, selectUnits, usePlaceSearchQuery } from '../../redux';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const TYPING_DELAY_MS = 150;
const STATUS_ICONS = { tooShort: 'keyboard-outline', unavailable: 'wifi-off', noMatch: 'magnify' };

export function SearchField({ query, onChange, onFocus, onClear }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon source="magnify" size={24} color={colors.mutedText} />
      <BareTextInput
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        value={query}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChange}
        onFocus={onFocus}
      />
      {query ? <IconButton icon="close" label={t('search.clear')} onPress={onClear} /> : null}
    </View>
  );
}

function SearchStatus({ status }) {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.status}>
      {status === 'searching' ? (
        <ActivityIndicator size={24} />
      ) : (
        <Icon source={STATUS_ICONS[status]} size={24} color={colors.mutedText} />
      )}
      <AppText style={styles.statusText}>{t(`search.${status}`)}</AppText>
    </View>
  );
}

function PlaceRow({ place, onPress }) {
  const { i18n } = useTranslation();
  const units = useSelector(selectUnits);
  const { name, region, distanceM } = place;
  return (
    <ListRow
      icon="map-marker-outline"
      title={name}
      description={[region.name, region.countryNames[i18n.language]].filter(Boolean).join(', ')}
      trailing={
        distanceM === null ? null : (
          <AppText variant="caption">{formatApproximateDistance(distanceM, units)}</AppText>
        )
      }
      onPress={onPress}
    />
  );
}

function getDisplayedStatus(outcome, isFetching) {
  if (outcome?.places.length > 0) return null;
  if (!outcome || isFetching) return 'searching';
  return outcome.status === 'complete' ? 'noMatch' : outcome.status;
}

export function SearchResults({ query, onChoose }) {
  const [debouncedQuery] = useDebounce(query, TYPING_DELAY_MS);
  const isOffline = useSelector(selectIsOffline);
  const { data: outcome, isFetching } = usePlaceSearchQuery({ query: debouncedQuery, isOffline });
  const status = getDisplayedStatus(outcome, isFetching);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
      {status ? (
        <SearchStatus status={status} />
      ) : (
        outcome.places.map((place, index) => (
          <Fragment key={place.id}>
            {index > 0 ? <Divider isInset /> : null}
            <PlaceRow place={place} onPress={() => onChoose(place)} />
          </Fragment>
        ))
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
  input: { minHeight: MIN_TOUCH_SIZE },
  results: {
    flexGrow: 0,
    marginBottom: 'auto',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  statusText: { flex: 1 },
});
