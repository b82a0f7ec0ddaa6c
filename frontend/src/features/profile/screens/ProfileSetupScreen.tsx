import { useTranslation } from 'react-i18next';
import { Column, Illustration, Panel, Row, ThemedText } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { ProfileForm } from '../components/ProfileForm';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();

  function openFarmFormAboveHome(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'FarmerTabs' }, { name: 'FarmForm', params: { isOnboarding: true } }],
    });
  }

  return (
    <ProfileForm
      hasBackButton={false}
      submitLabel={t('common.continue')}
      submitIcon="arrow-right"
      onSaved={openFarmFormAboveHome}
      introduction={
        <Panel tone="primary">
          <Row gap="md">
            <Illustration name="logo" size={64} />
            <Column fill>
              <ThemedText size="title" bold>
                {t('profile.welcomeTitle')}
              </ThemedText>
              <ThemedText size="label">{t('profile.welcomeMessage')}</ThemedText>
            </Column>
          </Row>
        </Panel>
      }
    />
  );
}
