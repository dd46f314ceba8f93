import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Card,
  Chevron,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SheetBackground,
} from '../../components';
import { selectSettings, settingsChanged } from '../../redux';
import { spacing } from '../../theme';
import { LanguageSheet } from './LanguageSheet';
import { CockpitSection, DataSection, LocationSection } from './SettingsSections';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language } = useSelector(selectSettings);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <>
      <SheetBackground isCovered={isChoosingLanguage}>
        <Screen>
          <ScreenHeader title={t('settings.title')} />
          <ScreenScrollView contentStyle={styles.content}>
            <CockpitSection onChooseLanguage={() => setIsChoosingLanguage(true)} />
            <LocationSection />
            <DataSection />
            <Card style={styles.about}>
              <ListRow
                icon="information-outline"
                title={t('about.title')}
                description={t('about.description')}
                trailing={<Chevron />}
                onPress={() => navigation.navigate('About')}
              />
            </Card>
          </ScreenScrollView>
        </Screen>
      </SheetBackground>
      {isChoosingLanguage ? (
        <LanguageSheet
          value={language}
          onChange={(value) => dispatch(settingsChanged({ language: value }))}
          onClose={() => setIsChoosingLanguage(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  about: { marginTop: spacing.md },
});
