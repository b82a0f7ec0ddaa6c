import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Column, Illustration, Panel, ThemedText } from '../../../components/ui';
import { cornerRadius, spacing } from '../../../theme';

export function FirstFarmCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel style={styles.card}>
      <View style={styles.picture}>
        <Illustration name="empty-farm" size="100%" aspectRatio={1.6} />
      </View>
      <Column gap="xs">
        <ThemedText size="title" bold align="center" role="heading" aria-level={2}>
          {t('farms.firstFarmTitle')}
        </ThemedText>
        <ThemedText color="secondary" align="center">
          {t('farms.firstFarmMessage')}
        </ThemedText>
      </Column>
      <ActionButton
        icon="plus"
        label={t('farms.add')}
        onPress={() => navigation.navigate('FarmForm')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  picture: { overflow: 'hidden', borderRadius: cornerRadius.card },
});
