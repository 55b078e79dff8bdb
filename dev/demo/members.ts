import type { Cast } from './cast';

export async function seedMembers({
  vera,
  ben,
  noor,
  olive,
  ferries,
  orchard,
  lantern,
}: Cast): Promise<void> {
  await vera.post(`/workspaces/${ferries.id}/invites`, { email: 'june@example.com' });
  await noor.post(`/workspaces/${orchard.id}/invites`, { email: ben.user.email });
  await olive.post(`/workspaces/${lantern.id}/invites`, { email: 'theo@example.com' });
  await ben.post('/feedback', { text: 'A click track in the recorder, at the song’s BPM.' });
}
