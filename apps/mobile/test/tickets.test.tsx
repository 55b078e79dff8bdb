import { id, launchApp, openLink, venue } from './support/launchApp';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Print from 'expo-print';
import { Share } from 'react-native';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

const GIG = `/gigs/${id(7)}`;
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function openAsOwner(path, server) {
  await launchApp({ workspace: venue, server });
  await screen.findByRole('tab', { name: /^Gigs/ });
  await openLink(`gigs/${path}/${id(7)}`);
}

test('the sales chart draws, and the link goes to the system’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const page = {
    url: 'https://roomtone.example/tickets/abc',
    state: 'on_sale',
    published: true,
    sold: 86,
    quantity: 150,
    tiers: [],
  };
  const days = [6, 30, 50].map((tickets, index) => ({ day: `2027-01-0${index + 1}`, tickets }));
  await openAsOwner('tickets', {
    [`GET ${GIG}/ticket-page`]: { title: 'The Late Ferries', date: '2027-02-12', page },
    [`GET ${GIG}/sales`]: { orders: 23, netCents: 86_000, refunds: { done: 0, queued: 0, failed: 0 }, days },
  });

  await fireEvent(await screen.findByLabelText(/^Chart of sales/), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(await screen.findByText('75')).toBeOnTheScreen();
  await press('Share ticket page');
  await userEvent.press(await screen.findByText('Send to…'));
  expect(share).toHaveBeenCalledWith({ message: page.url });
});

test('a second use buzzes the phone at the door, and the list goes to the system’s printer', async () => {
  const entry = { id: id(8), name: 'Ada Quill', admission: 'Floor', code: 'K7M2QX', people: 2, uses: 0 };
  await openAsOwner('door', {
    [`GET ${GIG}/door`]: { items: [entry], nextCursor: null },
    [`GET ${GIG}/door/printable`]: '<h1>Door list</h1>',
    [`POST ${GIG}/door/${entry.id}/check-in`]: { ...entry, uses: 2, checkedInAt: '2027-02-13T01:05:00Z' },
  });

  await press('Print door list');
  await waitFor(() =>
    expect(Print.printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<h1>Door list</h1>' })),
  );
  await press(/Ada Quill/);
  expect(await screen.findByText('2 people came in under this name at 8:05 pm.')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
});
