/** Something that runs, or keeps data on the phone, for the signed-in account. */
export interface AccountService {
  /** Loads what is stored. The first screen waits for this, so it must not wait for the network. */
  start?(userId: string): Promise<void> | void;
  /** The account is signing out. Work that has not reached the server stays stored for its return. */
  stop(userId: string): Promise<void> | void;
  /** What has not reached the server, in words for the sign-out warning: "2 takes". */
  unsent?(): string | undefined;
  /** Drops what belongs to any other band or venue. Called whenever the server lists the account's own. */
  keepOnly?(workspaceIds: string[], userId: string): Promise<void> | void;
}
