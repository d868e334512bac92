export interface MoreAppLink {
  name: string;
  /** A store-agnostic https address. */
  url: string;
}
