import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { registerParts } from '@/lib/parts/registry';
import { WorkspaceContext } from '@/lib/session/use-workspace';
import { openWorkspace } from '@/services/workspace/open-workspace';
import { chatLogic } from '../logic/chat-logic';
import { chatStoreOf } from '../logic/chat-store';
import { pointOf } from '../logic/thread';
import { ChatScreen } from './ChatScreen';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ id: 'ward' }) }));
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
// A phone without a network.
jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, off() {}, connect() {}, disconnect() {} }) }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(700),
    measureFirstChildLayout: measured(700),
    measureItemLayout: measured(50),
  };
});

const mockDrawn = [];
jest.mock('../components/timeline/Bubble', () => {
  const { Bubble } = jest.requireActual('../components/timeline/Bubble');
  return {
    Bubble(props) {
      mockDrawn.push(props.content.text);
      return <Bubble {...props} />;
    },
  };
});

const messageOf = (seq, senderId, text) => ({
  id: text,
  chatId: 'ward',
  seq,
  rev: seq,
  senderId,
  kind: 'text',
  text,
  createdAt: new Date().toISOString(),
});
const messages = [messageOf(1, 'luca', 'Grüezi'), messageOf(2, 'anna', 'Hallo'), messageOf(3, 'anna', 'All well?')];
const chat = {
  ...{ id: 'ward', type: 'group', title: 'Ward 2', memberIds: ['anna', 'luca'], readOnlyReason: null },
  ...{ startSeq: 0, lastSeq: 3, rev: 3, playedRev: 0, lastMessage: messages[2] },
  ...{ deliveredSeq: 0, readSeq: 0, receivedSeq: 3, seenSeq: 3, unreadCount: 0 },
};

registerParts({ coreParts: [], modules: [{ id: 'chat', title: () => 'Chats' }] });

let workspace;
const dispatch = (...events) => act(async () => chatStoreOf(workspace).dispatch(chat.id, ...events));

function emptyDevice() {
  const values = new Map();
  const nothing = async () => undefined;
  return {
    keyValues: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
      getAllKeys: async () => [...values.keys()],
    },
    files: { readText: nothing, write: nothing, remove: nothing, list: async () => [] },
  };
}

beforeEach(async () => {
  const me = { user: { id: 'anna' }, modules: ['chat'], moduleViews: {} };
  workspace = await openWorkspace({ serverUrl: 'https://staff.test', me, device: emptyDevice(), parts: [chatLogic] });
  workspace.api.call = async () => ({ items: [] });
  workspace.people.byId.setState({ luca: { id: 'luca', displayName: 'Luca Rossi' } });
  await waitFor(() => expect(chatStoreOf(workspace).state.getState().source).toBe('disk'));
  await dispatch({ type: 'fetched', chat }, { type: 'reloaded', messages, point: pointOf(chat) });
  render(
    <QueryClientProvider client={workspace.queries}>
      <WorkspaceContext value={workspace}>
        <ChatScreen />
        <OverlayHost layer={0} />
      </WorkspaceContext>
    </QueryClientProvider>,
  );
  await screen.findByText('All well?');
});

afterEach(() => workspace.close());

test('a tick changes live, and only its bubble renders again', async () => {
  expect(screen.getAllByLabelText('Sent')).toHaveLength(2);
  mockDrawn.length = 0;
  await dispatch({ type: 'marks', marks: { deliveredSeq: 2 } });
  expect(within(screen.getByTestId('message-2')).getByLabelText('Delivered')).toBeOnTheScreen();
  expect(mockDrawn).toEqual(['Hallo']);
});

test('one tap sends, a double tap makes one bubble, and taps reach the list with the keyboard up', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');
  const send = screen.getByRole('button', { name: 'Send' });
  await act(async () => {
    fireEvent.press(send);
    fireEvent.press(send);
  });
  expect(await screen.findAllByLabelText('Waiting to send')).toHaveLength(1);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.getByTestId('messages')).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

test('a long press offers a reply, which is queued with its source', async () => {
  await userEvent.longPress(screen.getByText('Grüezi'));
  await userEvent.press(await screen.findByRole('button', { name: /Reply/ }));
  fireEvent.changeText(screen.getByLabelText('Message'), 'Sali');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() =>
    expect(workspace.outbox.items.getState()).toMatchObject([{ payload: { text: 'Sali', replyToSeq: 1 } }]),
  );
});
