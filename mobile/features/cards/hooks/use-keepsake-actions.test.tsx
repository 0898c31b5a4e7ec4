import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { useRef } from 'react';
import { captureRef } from 'react-native-view-shot';
import { Button } from '@/components/ui';
import { WorkspaceContext } from '@/lib/session/use-workspace';
import { shareFile } from '@/services/files/share-file';
import { CardFace } from '../components/CardFace';
import { useKeepsakeActions } from './use-keepsake-actions';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'file:///shot.png') }));
jest.mock('@/services/files/share-file');
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    this.base64 = async () => btoa(uri);
  },
}));

const card = {
  design: 'cake',
  occasion: 'birthday',
  artwork: null,
  message: 'Tom & <Jerry>',
  value: null,
  toName: 'Luca',
  fromName: 'Anna',
};

function Keepsake() {
  const view = useRef(null);
  const actions = useKeepsakeActions(card, [{ person: { displayName: 'Marc' }, note: '<b>Bravo' }], view);
  return [
    <CardFace key="card" ref={view} card={card} />,
    actions.map((action) => <Button key={action.label} {...action} />),
  ];
}

test('a phone shares the card as drawn, and prints a page that needs no file of the app', async () => {
  render(
    <WorkspaceContext value={{}}>
      <Keepsake />
    </WorkspaceContext>,
  );
  expect(screen.getByRole('img', { name: /Happy birthday\sTom & <Jerry>/ })).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Save or share as image' }));
  expect(captureRef.mock.calls[0][0].current).not.toBeNull();
  expect(shareFile).toHaveBeenCalledWith({
    uri: 'file:///shot.png',
    name: 'Happy birthday.png',
    mimeType: 'image/png',
  });

  await userEvent.press(screen.getByRole('button', { name: 'Print or save as PDF' }));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [[{ html }]] = printAsync.mock.calls;
  expect(html).toContain(`url(data:font/ttf;base64,${btoa('file:///font.ttf')})`);
  expect(html).toContain('Tom &#38; &#60;Jerry&#62;');
  expect(html).toContain('&#60;b&#62;Bravo');
});
