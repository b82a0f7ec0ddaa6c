import type { MessageInput } from '@ritumitra/domain';
import { useRef } from 'react';
import { useAppDispatch } from '../../../hooks';
import { createUuid } from '../../../services/createUuid';
import { submitExpertReply } from '../store/expertThunks';

/** Returns a function that posts a reply. A retry of the same text reuses its id, so it arrives once. */
export function useReplySender(questionId: string): (text: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const unconfirmedReply = useRef<MessageInput | null>(null);
  return async (text) => {
    if (unconfirmedReply.current?.text !== text)
      unconfirmedReply.current = { id: createUuid(), text };
    await dispatch(submitExpertReply(questionId, unconfirmedReply.current));
    unconfirmedReply.current = null;
  };
}
