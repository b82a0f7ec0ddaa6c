import { IconAction, IconTile, ListRow, RowGroup } from '@ritumitra/frontend/src/components/ui';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { messageInbox } from './messageInbox';
import { useSmsPolling } from './useSmsPolling';

/** Above the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

export function IncomingMessageBanner() {
  useSmsPolling();
  const insets = useSafeAreaInsets();
  const message = useSyncExternalStore(messageInbox.subscribe, messageInbox.getMessages).at(-1);
  if (!message) return null;

  const { id, title, body, onOpen } = message;
  // A phone's keyboard covers the bottom of the screen while the code is typed.
  const position = insets.top > 0 ? { top: insets.top } : { bottom: BOTTOM_OFFSET };
  return (
    <View role="status" style={[styles.banner, position]}>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={body}
          leading={<IconTile icon="message-text" />}
          trailing={
            <IconAction
              icon="close"
              label="Dismiss message"
              onPress={() => messageInbox.remove(id)}
            />
          }
          onPress={onOpen}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 8,
    right: 8,
    borderRadius: 12,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
});
