import { listVenue } from './support';

/** A Monday, at noon in New York. */
export const NOW = '2027-02-01T17:00:00Z';

/** A listed venue that wants 14 to 90 days' notice and is closed on Mondays, and a band that would like to play it. */
export async function setScene(server, venueFields = {}, bandFields = {}) {
  server.clock.set(NOW);
  const [owner, staff, admin] = await Promise.all(
    ['Olive', 'Sam', 'Vera'].map((name) => server.person(name)),
  );
  const rules = { minLeadDays: 14, maxLeadDays: 90, closedWeekdays: [1], ...venueFields };
  const venue = await listVenue(server, owner, await server.venue(owner, venueFields), rules);
  const band = await server.band(admin, bandFields);
  await server.join(staff, venue);

  const tryAsking = (dates, fields = {}, as = band) =>
    admin.send('POST', `/bands/${as.id}/booking-requests`, { venueId: venue.id, dates, ...fields });
  return {
    owner,
    staff,
    admin,
    venue,
    band,
    tryAsking,
    ask: async (...request) => (await tryAsking(...request)).body,
    inbox: async (query = '') => (await staff.get(`/venues/${venue.id}/booking-requests?${query}`)).items,
    night: async (day) =>
      (await staff.get(`/venues/${venue.id}/calendar?month=${day.slice(0, 7)}`)).find(
        (night) => night.day === day,
      ),
  };
}
