import { useNavigation } from '@react-navigation/native';
import type { ContentGroup } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, Panel, Row, Separator, ThemedText } from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { TRANSLATION_STATE_STYLES } from '../contentStyles';
import { useContentLabels } from '../hooks/useContentLabels';
import { ContentGroupPicture } from './ContentGroupPicture';
import { EDITING_LANGUAGES, LanguageMark } from './LanguageMark';

export function ContentGroupCard({ group }: { group: ContentGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findMainItem, getTranslationState } = useContentLabels();
  const { getCropListLabel } = usePlotLabels();
  const mainItem = findMainItem(group.translations);
  if (!mainItem) return null;

  return (
    <Panel
      onPress={() => navigation.navigate('ContentGroup', { groupId: group.translationGroupId })}
    >
      <Row gap="md">
        <ContentGroupPicture content={mainItem} />
        <Column fill>
          <ThemedText bold>{mainItem.title}</ThemedText>
          <ThemedText size="label" color="secondary" numberOfLines={2}>
            {getCropListLabel(mainItem.cropIds)}
          </ThemedText>
        </Column>
        <Icon name="chevron-right" size={24} />
      </Row>
      <Separator />
      <Row wrap gap="xs" justify="space-between">
        {EDITING_LANGUAGES.map((language) => {
          const state = getTranslationState(
            group.translations.find(({ lang }) => lang === language),
          );
          return (
            <View
              key={language}
              role="img"
              aria-label={`${t(`languages.${language}`)}: ${t(`admin.states.${state}`)}`}
            >
              <LanguageMark language={language} {...TRANSLATION_STATE_STYLES[state]} />
            </View>
          );
        })}
      </Row>
    </Panel>
  );
}
