export interface Licence {
  name: string;
  /** An SPDX expression, such as "MIT". */
  licenceId: string;
  /** The copyright notice and the licence's text, one paragraph a line. */
  notice: string;
}

export interface LicenceCatalogue {
  assets: Record<"voices" | "font" | "icons", Licence>;
  libraries: Licence[];
}
