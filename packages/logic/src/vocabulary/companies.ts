import type { Category } from '@shelfwyrm/types';
import { parseTerms, type VocabularyTerm } from './term';

/** A publisher, a miniature manufacturer or a puzzle brand. */
export interface Company extends VocabularyTerm {
  /** The category of most of its products. */
  category: Category;
  /** Matches a product code as it is printed on the package. */
  codePattern: RegExp | undefined;
}

const BOARD_GAME_PUBLISHERS = `Asmodee; Fantasy Flight Games|Fantasy Flight; Days of Wonder;
  Z-Man Games|Z-Man; Rio Grande Games; Stonemaier Games|Stonemaier; Czech Games Edition; Kosmos;
  Repos Production; Lookout Games; Hans im Glück; Queen Games; GMT Games; Avalon Hill; IELLO;
  Alderac Entertainment Group|Alderac|AEG; Portal Games; Hasbro|Hasbro Gaming; Mattel; Matagot;
  Pegasus Spiele; Feuerland Spiele; Space Cowboys; Plaid Hat Games; Mayfair Games; Bézier Games;
  Indie Boards & Cards; Eagle-Gryphon Games; Roxley; Leder Games; Cephalofair Games; Devir; HABA;
  Libellud; Gamewright; Looney Labs; Blue Orange; Arcane Wonders; Restoration Games; FryxGames;
  Renegade Game Studios; Awaken Realms; Capstone Games; Chip Theory Games; Garphill Games; AMIGO;
  Parker Brothers; Milton Bradley; Steve Jackson Games; Catan Studio; 999 Games; dV Giochi;
  Cranio Creations; eggertspiele; Plan B Games; Pandasaurus Games; White Wizard Games`;

const BOOK_PUBLISHERS = `Wizards of the Coast; Paizo; Chaosium; Free League Publishing|Free League;
  Modiphius; Cubicle 7; Catalyst Game Labs; White Wolf; Onyx Path; Evil Hat Productions|Evil Hat;
  Kobold Press; Goodman Games; Green Ronin; Mongoose Publishing; Monte Cook Games; Pelgrane Press;
  Pinnacle Entertainment; R. Talsorian Games; Palladium Books; TSR; Necrotic Gnome; Magpie Games;
  Darrington Press; Arc Dream Publishing; Tuesday Knight Games; Osprey Games|Osprey Publishing;
  Black Library; Penguin Books; HarperCollins; Random House; Del Rey; Tor Books; Scholastic`;

const MINIATURE_MANUFACTURERS = `Games Workshop|Citadel Miniatures; Forge World; Warlord Games;
  Mantic Games|Mantic; TTCombat; Corvus Belli; Wyrd Games|Wyrd; Steamforged Games|Steamforged;
  North Star Military Figures; Atomic Mass Games; Para Bellum; CMON; Victrix; Reaper Miniatures;
  Archon Studio; Wargames Atlantic; Perry Miniatures; Privateer Press; WizKids; Gripping Beast;
  Battlefront Miniatures; Great Escape Games; Micro Art Studio; Fireforge Games; Knight Models;
  Kromlech; Italeri; Airfix; Bandai; JoyToy; McFarlane Toys`;

const PUZZLE_BRANDS = `Ravensburger; Buffalo Games; Clementoni; Educa; Trefl; Castorland; Heye;
  Eurographics; Cobble Hill; White Mountain; Springbok; Galison; Ceaco; MasterPieces; SunsOut;
  Pomegranate; Schmidt; Jumbo; Gibsons; Wasgij; Anatolian; Bits and Pieces; Dowdle; eeBoo; Pintoo;
  New York Puzzle Company; Liberty Puzzles; Mudpuppy; Wentworth; Piatnik; Bluebird Puzzle; Grafika`;

const CODE_PATTERNS: Record<string, RegExp> = {
  'Games Workshop': /\b(?:99|60)\d{9}\b/,
  'Wyrd Games': /\bWYR\d{5}\b/,
  'Privateer Press': /\bPIP ?\d{5}\b/,
  Paizo: /\bPZO\d{4,5}\b/,
  Chaosium: /\bCHA\d{4,5}\b/,
  'Stonemaier Games': /\bSTM\d{3}\b/,
  Eurographics: /\b\d000-\d{4}\b/,
  Castorland: /\b[BC]-\d{5,6}\b/,
};

function defineCompanies(category: Category, termList: string): Company[] {
  return parseTerms(termList).map((term) => ({
    ...term,
    category,
    codePattern: CODE_PATTERNS[term.name],
  }));
}

export const COMPANIES: readonly Company[] = [
  ...defineCompanies('board_game', BOARD_GAME_PUBLISHERS),
  ...defineCompanies('book', BOOK_PUBLISHERS),
  ...defineCompanies('miniature', MINIATURE_MANUFACTURERS),
  ...defineCompanies('puzzle', PUZZLE_BRANDS),
];
