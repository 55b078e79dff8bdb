type Room = [
  name: string,
  address: string,
  city: string,
  capacity: number,
  lat: number,
  lng: number,
  description: string,
];

const describe = ([name, address, city, capacity, lat, lng, description]: Room) => ({
  name,
  address,
  city,
  capacity,
  lat,
  lng,
  description,
  website: `${name
    .normalize('NFD')
    .toLowerCase()
    .replace(/^the |\W/g, '')}.example`,
});

// Invented rooms in real towns.
// prettier-ignore
const ROOMS: Room[] = [
  ['The Lantern Room', '41 Wharf Street', 'Providence', 150, 41.8183, -71.4012, 'A former chandlery by the river, with a low stage, a warm PA and a crowd that listens. We book folk, indie and soul, and split the door 80/20.'],
  ['Café Zéphyr', '18 Spring Wharf', 'Newport', 60, 41.4846, -71.3152, 'Forty chairs, an upright piano and no drum kits after ten.'],
  ['The Boiler House', '200 Foundry Lane', 'Worcester', 420, 42.2626, -71.8023, 'A brick hall with full backline, for loud bands that can bring a hundred friends.'],
  ['Hollow Oak Social Club', '7 Mill Street', 'Pawtucket', 110, 41.8987, -71.3626, 'A members’ bar with a sprung dance floor. Three bands a night, and supper is on us.'],
  ['The Signal Box', '3 Depot Square', 'Somerville', 180, 42.3876, -71.0995, 'Touring acts with a local opener, beside the tracks.'],
  ['Undertow', '66 Union Pier', 'New Bedford', 240, 41.6362, -70.9342, 'Punk, surf and garage in an old ice house. All ages on Sundays.'],
  ['Marigold Hall', '12 Orchard Row', 'Northampton', 300, 42.3251, -72.6412, 'A seated room with a balcony and a long, kind reverb.'],
  ['The Anchor & Owl', '90 Thames Walk', 'Bristol', 85, 41.6771, -71.2662, 'A harbor pub with music in the back room at weekends.'],
  ['Blue Door Basement', '5 Crown Alley', 'New Haven', 120, 41.3083, -72.9279, 'Down the steps behind the record shop.'],
  ['Pike Street Chapel', '31 Pike Street', 'Hartford', 260, 41.7658, -72.6734, 'A chapel run by volunteers, with pews and a pipe organ.'],
  ['Saltbox', '2 Drawbridge Road', 'Mystic', 70, 41.3543, -71.9665, 'Songwriters in the round, above the bakery.'],
  ['The Velvet Moth', '144 Bow Lane', 'Portsmouth', 130, 43.0718, -70.7626, 'A late-night lounge for jazz, soul and dream pop.'],
  ['Wren’s Taproom', '8 Cordage Park', 'Plymouth', 95, 41.9584, -70.6673, 'A brewery with a corner stage, and a yard in summer.'],
];

const [lantern, ...others] = ROOMS.map(describe);

export const LANTERN_LISTING = lantern;
export const STAFFED_LISTINGS = others.slice(0, 6);
export const UNCLAIMED_LISTINGS = others.slice(6);
