export const TEST_LOGINS = {
  vera: { name: 'Vera Lind', email: 'vera@example.com', part: 'Admin of The Late Ferries' },
  ben: { name: 'Ben Okafor', email: 'ben@example.com', part: 'Bass in The Late Ferries' },
  dani: { name: 'Dani Ruiz', email: 'dani@example.com', part: 'Drums in two bands, and venue staff' },
  noor: { name: 'Noor Haddad', email: 'noor@example.com', part: 'Admin of Night Orchard' },
  olive: { name: 'Olive Marsh', email: 'olive@example.com', part: 'Owner of The Lantern Room' },
  sam: { name: 'Sam Whitlock', email: 'sam@example.com', part: 'Booker at The Lantern Room' },
};
