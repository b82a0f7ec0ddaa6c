import type {
  MessageInput,
  Page,
  PageQuery,
  QuestionMessage,
  Timestamp,
  User,
} from '@ritumitra/domain';
import type { ServerContext } from '../../common/context';
import { assertWritableId } from '../../common/records';
import { deliverNotifications, queueExpertReplyNotification } from '../notifications';
import { findThreadMessages, insertMessage, listThreadMessages } from './messageRepository';
import { requireVisibleQuestion, runQuestionWrite, saveQuestionAction } from './questionChanges';

/** Returns the stored message when `user` has already posted `input.id`, even in a closed thread. */
export async function postMessage(
  context: ServerContext,
  user: User,
  questionId: string,
  input: MessageInput,
): Promise<QuestionMessage> {
  const { question, result } = await runQuestionWrite(
    context,
    user,
    questionId,
    async (write, previous) => {
      const { transaction, userId, revision } = write;
      const thread = await findThreadMessages(transaction, questionId);
      const storedMessage = thread.find(
        ({ id, senderId }) => id === input.id && senderId === user.id,
      );
      if (storedMessage) return { message: storedMessage, isNew: false };

      const now = context.clock.now();
      await assertWritableId(write, 'messages', input.id);
      await saveQuestionAction(write, previous, { type: 'post', actorId: user.id }, now);
      const ts = getNextTimestamp(thread, now);
      const message = {
        ...input,
        questionId,
        senderId: user.id,
        senderName: user.name,
        ts,
        revision,
      };
      await insertMessage(write, message);
      if (user.id !== userId) {
        const reply = { userId, questionId, messageId: input.id, text: input.text };
        await queueExpertReplyNotification(transaction, reply, now);
      }
      return { message, isNew: true };
    },
  );

  if (result.isNew) {
    context.sockets.emitToUser(question.userId, 'message:new', result.message);
    if (question.expertId) {
      context.sockets.emitToUser(question.expertId, 'message:new', result.message);
    }
    if (user.id !== question.userId) await deliverNotifications(context, [question.userId]);
  }
  return result.message;
}

export async function listMessages(
  { database }: ServerContext,
  user: User,
  questionId: string,
  page: PageQuery,
): Promise<Page<QuestionMessage>> {
  await requireVisibleQuestion(database, user, questionId);
  return listThreadMessages(database, questionId, page);
}

/** Timestamps order a thread, so each follows the last even when the clocks of servers differ. */
function getNextTimestamp(thread: QuestionMessage[], now: Date): Timestamp {
  const lastMessage = thread.at(-1);
  const earliestTimeMs = lastMessage ? Date.parse(lastMessage.ts) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTimeMs)).toISOString();
}
