/** A proper name with the other spellings that packages and catalogs use. */
export interface VocabularyTerm {
  name: string;
  aliases: readonly string[];
}

/** Parses terms separated by `;`, each a name followed by its aliases, separated by `|`. */
export function parseTerms(termList: string): VocabularyTerm[] {
  return termList.split(';').map((spellings) => {
    const [name = '', ...aliases] = spellings.split('|').map((spelling) => spelling.trim());
    return { name, aliases };
  });
}
