import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  Divider,
  ListRow,
  Logo,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionLabel,
} from '../components';
import { useServices } from '../services';
import { colors, spacing } from '../theme';

const SECTION_ICONS = {
  privacy: { storage: 'cellphone-lock', sharing: 'export-variant', map: 'map-outline' },
  credits: {
    places: 'map-marker-outline',
    font: 'format-font',
    icons: 'shape-outline',
    geodesy: 'earth',
  },
};

function AboutSection({ name }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel>{t(`about.${name}.title`)}</SectionLabel>
      <Card>
        {Object.entries(SECTION_ICONS[name]).map(([topic, icon], index) => (
          <Fragment key={topic}>
            {index > 0 ? <Divider isInset /> : null}
            <ListRow
              icon={icon}
              title={t(`about.${name}.${topic}.title`)}
              description={t(`about.${name}.${topic}.body`)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Logo size={72} />
          <AppText variant="display">Kilomark</AppText>
          <AppText color={colors.mutedText}>
            {t('about.version', { version: system.version })}
          </AppText>
        </View>
        <AboutSection name="privacy" />
        <AboutSection name="credits" />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});
