import { render, screen, userEvent } from '@testing-library/react-native';
import * as controls from '@/components/ui/stories/controls.stories';
import * as feedback from '@/components/ui/stories/feedback.stories';
import * as surfaces from '@/components/ui/stories/surfaces.stories';
import preview from './preview';

const [inBothThemes] = preview.decorators;
const { default: _meta, ...stories } = { ...controls, ...feedback, ...surfaces };

test.each(Object.entries(stories))('the story %s draws as a phone would', async (_name, Story) => {
  render(inBothThemes(Story));
  expect(await screen.findAllByText(/\w/)).not.toEqual([]);
});

test('a sheet’s action runs once the sheet has closed', async () => {
  render(inBothThemes(feedback.Overlays));
  await userEvent.press(screen.getAllByRole('button', { name: 'Sheet' })[0]);
  await userEvent.press(await screen.findByRole('button', { name: 'Copy' }));
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(screen.queryByText('Message')).toBeNull();
});
