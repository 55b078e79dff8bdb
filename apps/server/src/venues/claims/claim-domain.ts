import { parse } from 'tldts';

/** Where anyone can have an address or a page, under any ending: "yahoo" covers yahoo.co.uk. */
const OPEN_TO_ALL = new Set(
  `126 163 aim aol att bellsouth btinternet charter comcast cox daum earthlink fastmail free gmail googlemail gmx
  hey hotmail hushmail icloud laposte libero live mac mail mailbox me msn naver orange outlook pm posteo proton
  protonmail qq rocketmail rogers sbcglobal seznam shaw sky t-online telus tuta tutanota verizon virginmedia web
  yahoo yandex ymail zoho zohomail
  bandcamp bandsintown bandzoogle beacons bit blogspot carrd dice eventbrite facebook fb godaddysites google
  instagram jimdo jimdofree linkedin linktr medium meetup myspace patreon reverbnation songkick soundcloud square
  squarespace substack ticketmaster tiktok tripadvisor tumblr twitter weebly wix wordpress x yelp youtube`.split(
    /\s+/,
  ),
);

/** A site's front page or one of its usual pages. Any other path may be a corner of someone else's site. */
const OWN_PAGE = /^\/(\w\w|home|index|about|contact|bookings?|events|calendar|shows|music)?(\.\w+)?\/?$/i;

/** The domain at which only a venue's own people have e-mail addresses, or null if its website shows none. */
export function claimDomainOf(website: string): string | null {
  if (!website) return null;
  const { hostname, pathname } = new URL(website);
  const { domainWithoutSuffix: brand, isPrivate } = parse(hostname, { allowPrivateDomains: true });
  const isOwn = brand && !isPrivate && !OPEN_TO_ALL.has(brand) && OWN_PAGE.test(pathname);
  return isOwn ? hostname.replace(/^www\./, '') : null;
}
