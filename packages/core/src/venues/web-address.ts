import { z } from 'zod';

const httpAddress = z.url({ protocol: /^https?$/, hostname: /^[^.]+(\.[^.]+)+$/ });

/** People type "lantern.example"; a link needs its scheme. */
export function withScheme(typed: string): string {
  const address = typed.trim().replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  return !address || address.includes('://') ? address : `https://${address}`;
}

/** A user name before the host is refused: that is an e-mail address, or a link in disguise. */
export const isWebAddress = (address: string) =>
  !/\s|^[^/]*\/\/[^/]*@/.test(address) && httpAddress.safeParse(address).success;

/** "https://www.lantern.example/" gives "lantern.example". */
export const formatWebAddress = (address: string) => address.replace(/^https?:\/\/(www\.)?|\/$/gi, '');
