import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Switch } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import {
  Card,
  Chevron,
  DeleteDialog,
  Divider,
  ListRow,
  SectionLabel,
  SegmentedControl,
} from '../../components';
import {
  deleteAllRallies,
  requestFullLocationAccess,
  selectIsRallyActive,
  selectLocationAccess,
  selectSettings,
  settingsChanged,
  useStorageSummaryQuery,
} from '../../redux';
import { colors } from '../../theme';
import { getLanguageName } from './LanguageSheet';

const UNIT_OPTIONS = ['km', 'mi'].map((units) => ({ value: units, label: units }));

export function CockpitSection({ onChooseLanguage }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { units, soundOn, language } = useSelector(selectSettings);
  return (
    <>
      <SectionLabel>{t('settings.cockpit')}</SectionLabel>
      <Card>
        <ListRow
          icon="ruler"
          title={t('settings.units')}
          description={t('settings.unitsDescription')}
          trailing={
            <SegmentedControl
              label={t('settings.units')}
              options={UNIT_OPTIONS}
              value={units}
              style={styles.units}
              onChange={(value) => dispatch(settingsChanged({ units: value }))}
            />
          }
        />
        <Divider isInset />
        <ListRow
          icon="volume-high"
          title={t('settings.sound')}
          description={t('settings.soundDescription')}
          role="switch"
          aria-checked={soundOn}
          trailing={
            <View aria-hidden style={styles.switch}>
              <Switch value={soundOn} />
            </View>
          }
          onPress={() => dispatch(settingsChanged({ soundOn: !soundOn }))}
        />
        <Divider isInset />
        <ListRow
          icon="translate"
          title={t('settings.language')}
          description={getLanguageName(t, language)}
          trailing={<Chevron />}
          onPress={onChooseLanguage}
        />
      </Card>
    </>
  );
}

export function LocationSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const access = useSelector(selectLocationAccess) ?? 'undetermined';
  const isComplete = access === 'always';
  return (
    <>
      <SectionLabel>{t('settings.location')}</SectionLabel>
      <Card>
        <ListRow
          icon="crosshairs-gps"
          title={t('settings.locationAccess')}
          description={t(`location.${access}.setting`)}
          trailing={
            <Icon
              source={isComplete ? 'check-circle' : 'alert-circle'}
              size={24}
              color={isComplete ? colors.success : colors.warning}
            />
          }
          onPress={() => dispatch(requestFullLocationAccess())}
        />
      </Card>
    </>
  );
}

export function DataSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRallyActive = useSelector(selectIsRallyActive);
  const { data: { rallyCount = 0, photoCount = 0 } = {} } = useStorageSummaryQuery();
  const [isDeleting, setIsDeleting] = useState(false);
  const rallies = t('common.rallyCount', { count: rallyCount });
  const photos = t('settings.photoCount', { count: photoCount });
  return (
    <>
      <SectionLabel>{t('settings.data')}</SectionLabel>
      <Card>
        <ListRow
          icon="cellphone-lock"
          title={t('settings.stored')}
          description={`${rallies} · ${photos}`}
        />
        <Divider isInset />
        <ListRow
          icon="trash-can-outline"
          title={t('settings.deleteAll')}
          titleColor={rallyCount > 0 ? colors.error : colors.mutedText}
          description={t('settings.deleteAllDescription')}
          disabled={rallyCount === 0}
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting ? (
        <DeleteDialog
          title={t('settings.deleteAllTitle', { count: rallyCount })}
          body={t(isRallyActive ? 'settings.deleteAllActiveBody' : 'settings.deleteAllBody')}
          onDelete={() => dispatch(deleteAllRallies())}
          onClose={() => setIsDeleting(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  units: { width: 112, backgroundColor: colors.surfaceVariant },
  switch: { pointerEvents: 'none' },
});
