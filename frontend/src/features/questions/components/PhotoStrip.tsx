import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Touchable } from '../../../components/ui';
import { colors, cornerRadius, spacing } from '../../../theme';
import { PhotoViewer } from './PhotoViewer';
import { QuestionPhoto } from './QuestionPhoto';

interface PhotoStripProps {
  uris: string[];
  onRemove?: (uri: string) => void;
}

/** Thumbnails that open the photo viewer. */
export function PhotoStrip({ uris, onRemove }: PhotoStripProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(-1);
  const openUri = uris[openIndex];
  if (uris.length === 0) return null;

  return (
    <Row>
      {uris.map((uri, index) => (
        <View key={uri} style={styles.cell}>
          <Touchable
            aria-label={t('questions.photos.name', { number: index + 1 })}
            onPress={() => setOpenIndex(index)}
            style={styles.thumbnail}
          >
            <QuestionPhoto uri={uri} contentFit="cover" />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('questions.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(uri)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" color="inverse" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openUri !== undefined && (
        <PhotoViewer
          title={t('questions.photos.name', { number: openIndex + 1 })}
          uri={openUri}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33%', flexShrink: 1 },
  thumbnail: { aspectRatio: 1, overflow: 'hidden', borderRadius: cornerRadius.control },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: cornerRadius.pill,
    backgroundColor: colors.text,
  },
});
