export {};

declare module '../../db/database' {
  interface Tables {
    formerHosts: { eventId: string; hostId: string };
  }
}
