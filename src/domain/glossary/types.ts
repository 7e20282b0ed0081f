export interface GlossaryTerm {
  id: string;
  term: string;
  moduleId: string;
  /** Abbreviations and other names for `term`. */
  aliases: string[];
}

/** An English term with its definition in one interface language. */
export interface GlossaryEntry extends GlossaryTerm {
  definition: string;
}
