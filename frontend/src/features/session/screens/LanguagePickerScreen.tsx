import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton, ScrollContent, SectionHeading } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { BrandMark } from '../components/BrandMark';
import { LanguageGrid } from '../components/LanguageGrid';
import { changeLanguage } from '../store/sessionThunks';

export function LanguagePickerScreen({ navigation }: ScreenProps<'LanguagePicker'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const englishTitle = language === 'en' ? undefined : t('session.chooseLanguage', { lng: 'en' });

  function confirmLanguage(): void {
    void dispatch(changeLanguage(language));
    navigation.popTo('PhoneEntry');
  }

  return (
    <SafeAreaView role="main" style={styles.screen}>
      {isFocused && <StatusBar style="dark" />}
      <ScrollContent>
        <BrandMark />
        <SectionHeading
          icon="translate"
          title={t('session.chooseLanguage')}
          detail={englishTitle}
        />
        <LanguageGrid
          onSelect={(selectedLanguage) => void dispatch(changeLanguage(selectedLanguage))}
        />
      </ScrollContent>
      <View style={styles.footer}>
        <ActionButton icon="arrow-right" label={t('common.continue')} onPress={confirmLanguage} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
