/** Phones that restored while signed out. Past this, the one that did so longest ago loses Pro. */
export const MAX_GUESTS = 10;

export interface Person {
  id: string;
  anonymous: boolean;
}

/** Who has Pro from one subscription. */
export interface Holders {
  owner: Person | null;
  /** Oldest first. */
  guests: string[];
}

export const NO_HOLDERS: Holders = { owner: null, guests: [] };

export const holds = ({ owner, guests }: Holders, id: string): boolean =>
  owner?.id === id || guests.includes(id);

const without = (guests: string[], id: string) => guests.filter((guest) => guest !== id);
const withGuest = (guests: string[], id: string) => [...without(guests, id), id].slice(-MAX_GUESTS);

/** The holders once `person` has shown a valid receipt, or null if they must be asked first. */
export function claim(
  { owner, guests }: Holders,
  person: Person,
  transfer = false,
): Holders | null {
  if (!owner || owner.id === person.id)
    return { owner: person, guests: without(guests, person.id) };
  if (person.anonymous) return { owner, guests: withGuest(guests, person.id) };
  if (owner.anonymous) return { owner: person, guests: withGuest(guests, owner.id) };
  return transfer ? { owner: person, guests } : null;
}

/** The holders once an anonymous identity has become `heir`, by signing in or out. */
export function inherit(holders: Holders, fromId: string, heir: Person): Holders {
  if (!holds(holders, fromId)) return holders;
  const rest = {
    owner: holders.owner?.id === fromId ? null : holders.owner,
    guests: without(holders.guests, fromId),
  };
  return claim(rest, heir) ?? rest;
}
