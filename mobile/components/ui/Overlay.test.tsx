import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { dismissOverlays, present } from '@/lib/overlays';
import { confirm } from './Dialog';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

const showSheet = (content) =>
  act(
    async () =>
      void present((close) => (
        <Sheet title="Caption" onClose={close}>
          {content}
        </Sheet>
      )),
  );
const modalCount = () => screen.UNSAFE_queryAllByType(Modal).length;

beforeEach(() => {
  jest.useFakeTimers();
  render(<OverlayHost layer={0} />);
});
afterEach(() => act(async () => dismissOverlays()));

test('a question over a sheet is answered, and on iOS neither is a modal that could be left behind', async () => {
  await showSheet();
  let answer;
  await act(async () => void (answer = confirm({ title: 'Discard it?', confirmLabel: 'Discard' })));
  expect(modalCount()).toBe(Platform.OS === 'ios' ? 0 : 2);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard' })));
  expect(await answer).toBe(true);
  expect(screen.getByRole('heading', { name: 'Caption' })).toBeOnTheScreen();
});

test("a field's own sheet is a modal, since the field cannot cover the window", async () => {
  await showSheet(<Sheet title="Date" onClose={() => {}} />);
  expect(modalCount()).toBe(Platform.OS === 'ios' ? 1 : 2);
});
