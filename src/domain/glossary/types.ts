export interface GlossaryTerm {
  id: string;
  term: string;
  moduleId: string;
  /** Abbreviations and other names for `term`. */
  aliases: string[];
  /** The first alias that is all capitals, such as `NUC`. */
  abbreviation?: string;
}

/** An English term with its definition in one interface language. */
export interface GlossaryEntry extends GlossaryTerm {
  definition: string;
}
