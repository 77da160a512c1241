import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { BOX_SCORE_LABELS, logGame } from '../support/games';
import { createSignedInPhone, renderApp } from './support/renderApp';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///capture.png'),
  releaseCapture: jest.fn(),
}));

const DEFAULT_WINDOW = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: DEFAULT_WINDOW })));

async function renderStatCard() {
  const { phone, player } = await createSignedInPhone();
  const event = await player.addEvent({ location: 'Central Gym' });
  await logGame(player, { eventId: event.id });
  const { sharing } = renderApp(phone, '/stats');
  const shareButton = await screen.findByRole('button', { name: 'Share' });
  const exportedCard = screen.getAllByLabelText(/^Stat Card of/, { includeHiddenElements: true }).at(-1);
  return { player, sharing, shareButton, exportedCard };
}

test('Screen reader: every Game Log input has its full name, in box score order', async () => {
  renderApp((await createSignedInPhone()).phone, '/games/new');
  const inputs = await screen.findAllByPlaceholderText('0');
  expect(inputs.map((input) => input.props['aria-label'])).toEqual(Object.values(BOX_SCORE_LABELS));
});

test('Screen reader: a Game Log error is an alert', async () => {
  renderApp((await createSignedInPhone()).phone, '/games/new');
  fireEvent.changeText(await screen.findByLabelText('Free throws made'), '3');
  fireEvent.press(screen.getByRole('button', { name: /^Save game/ }));
  expect(await screen.findByRole('alert')).toHaveTextContent(/Made shots can’t be more than attempts/);
});

test('a save that fails on full storage can be repeated', async () => {
  const { phone } = await createSignedInPhone();
  renderApp(phone, '/games/new');
  fireEvent.changeText(await screen.findByLabelText('Points'), '17');
  phone.isStorageFull = true;
  fireEvent.press(screen.getByRole('button', { name: /^Save game/ }));
  await screen.findByText(/space/);
  phone.isStorageFull = false;
  const saveButton = await screen.findByRole('button', { name: /^Save game/, disabled: false });
  await act(async () => fireEvent.press(saveButton));
  expect(await screen.findByRole('img', { name: /Season high 17/ })).toBeOnTheScreen();
});

test('the exported card is laid out at 1080 physical pixels on a fractional pixel ratio', async () => {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, scale: 2.625 } });
  const { exportedCard } = await renderStatCard();
  expect(exportedCard.props.style.width * 2.625).toBeCloseTo(1080);
});

test('the exported card ignores the system font size', async () => {
  const { exportedCard } = await renderStatCard();
  const texts = within(exportedCard).getAllByText(/./, { includeHiddenElements: true });
  expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
});

test('the exported card shows no e-mail address, venue or opponent', async () => {
  const { exportedCard } = await renderStatCard();
  expect(exportedCard).not.toHaveTextContent(/@|Central Gym|Northside/);
});

test('Share passes the captured file to the share sheet and then releases it', async () => {
  const { player, sharing, shareButton } = await renderStatCard();
  fireEvent.press(shareButton);
  await waitFor(() => expect(releaseCapture).toHaveBeenCalledWith('file:///capture.png'));
  expect(sharing.shareImage).toHaveBeenCalledWith('file:///capture.png', `hoopfed-${player.profile.handle}-2026.png`);
});

test('a failed capture is reported', async () => {
  const { shareButton } = await renderStatCard();
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('Failed to snapshot view'));
  fireEvent.press(shareButton);
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('every tier’s card renders with the native SVG components', async () => {
  renderApp((await createSignedInPhone()).phone, '/card');
  fireEvent.press(await screen.findByRole('button', { name: /See all tiers/ }));
  for (const name of ['Prospect', 'Starter', 'Sixth Man', 'Playmaker', 'Captain', 'All-Star', 'Apex']) {
    fireEvent.press(screen.getByLabelText(new RegExp(`^${name}, `)));
    expect(screen.getByLabelText(new RegExp(`^${name} card`))).toBeOnTheScreen();
  }
});
