import { type Question, type QuestionMessage, toIndiaDate } from '@ritumitra/domain';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ui';
import { useAppSelector, useToday } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { colors, cornerRadius, spacing } from '../../../theme';
import { useSenderName } from '../hooks/useSenderName';
import { selectMessagesByQuestionId } from '../store/questionSelectors';
import { QuestionCard } from './QuestionCard';
import { QuestionStateTag } from './QuestionStateTag';

export function FarmerQuestionCard({
  question,
  onPress,
}: {
  question: Question;
  onPress: () => void;
}) {
  const { formatTime, formatDayMonth } = useDateFormats();
  const isFromToday = toIndiaDate(new Date(question.updatedAt)) === useToday();
  const latestMessage = useAppSelector((state) =>
    selectMessagesByQuestionId(state)[question.id]?.at(-1),
  );
  return (
    <QuestionCard
      question={question}
      tag={<QuestionStateTag question={question} />}
      timeText={isFromToday ? formatTime(question.updatedAt) : formatDayMonth(question.updatedAt)}
      onPress={onPress}
    >
      {latestMessage && question.state !== 'closed' && (
        <MessagePreview question={question} message={latestMessage} />
      )}
    </QuestionCard>
  );
}

function MessagePreview({ question, message }: { question: Question; message: QuestionMessage }) {
  const prefix = `${useSenderName(question, message)}:`;
  return (
    <View style={styles.preview}>
      <ThemedText size="label" numberOfLines={3} emphasis={[prefix]}>
        {`${prefix} ${message.text}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.control,
    backgroundColor: colors.page,
  },
});
