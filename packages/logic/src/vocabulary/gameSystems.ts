import { parseTerms, type VocabularyTerm } from './term';

export interface GameSystem extends VocabularyTerm {
  /** The category of most of its products: kits for a wargame, books for a roleplaying game. */
  category: 'miniature' | 'book';
  /** The publisher of the current edition; a name in `COMPANIES`. */
  companyName: string;
}

const WARGAMES_BY_COMPANY = {
  'Games Workshop': `Warhammer 40,000|Warhammer 40K; Age of Sigmar|Warhammer Age of Sigmar;
    Horus Heresy|The Horus Heresy; The Old World; Warhammer Fantasy Battle; Kill Team; Necromunda;
    Blood Bowl; Warcry; Warhammer Underworlds; Legions Imperialis; Adeptus Titanicus;
    Middle-earth|Middle-earth Strategy Battle Game`,
  'Warlord Games': `Bolt Action; Black Powder; Hail Caesar; Pike & Shotte; Konflikt '47;
    Victory at Sea; Blood Red Skies; Black Seas`,
  'Mantic Games': `Kings of War; Deadzone; Firefight; DreadBall`,
  'Atomic Mass Games': `Star Wars Legion; Star Wars Shatterpoint; Marvel Crisis Protocol`,
  'Corvus Belli': `Infinity`,
  'Wyrd Games': `Malifaux`,
  'Steamforged Games': `Warmachine; Guild Ball`,
  'Para Bellum': `Conquest`,
  CMON: `A Song of Ice and Fire|A Song of Ice & Fire`,
  TTCombat: `Carnevale; Dropfleet Commander; Dropzone Commander`,
  'Battlefront Miniatures': `Flames of War; Team Yankee`,
  'Catalyst Game Labs': `BattleTech`,
  Modiphius: `Fallout: Wasteland Warfare`,
};

const BOOK_SYSTEMS_BY_COMPANY = {
  'Wizards of the Coast': `Dungeons & Dragons|Dungeons and Dragons|Advanced Dungeons & Dragons|D&D`,
  Paizo: `Pathfinder; Starfinder`,
  Chaosium: `Call of Cthulhu; RuneQuest; Pendragon; Basic Roleplaying`,
  'Catalyst Game Labs': `Shadowrun`,
  'White Wolf': `Vampire: The Masquerade; Werewolf: The Apocalypse; Mage: The Ascension`,
  'R. Talsorian Games': `Cyberpunk Red; Cyberpunk 2020`,
  'Free League Publishing': `The One Ring; Mörk Borg; Forbidden Lands; Dragonbane; Vaesen`,
  'Cubicle 7': `Warhammer Fantasy Roleplay; Wrath & Glory`,
  'Evil Hat Productions': `Fate Core; Blades in the Dark; Monster of the Week`,
  'Steve Jackson Games': `GURPS`,
  'Pinnacle Entertainment': `Savage Worlds; Deadlands`,
  'Mongoose Publishing': `Traveller`,
  'Goodman Games': `Dungeon Crawl Classics`,
  'Monte Cook Games': `Numenera; Cypher System`,
  'Necrotic Gnome': `Old-School Essentials`,
  'Green Ronin': `Mutants & Masterminds`,
  'Pelgrane Press': `13th Age; Trail of Cthulhu`,
  'Arc Dream Publishing': `Delta Green`,
  'Tuesday Knight Games': `Mothership`,
  'Darrington Press': `Daggerheart`,
  'Osprey Games': `Frostgrave; Stargrave; Gaslands; The Silver Bayonet`,
  Modiphius: `Star Trek Adventures`,
};

function defineSystems(
  category: GameSystem['category'],
  systemsByCompany: Record<string, string>,
): GameSystem[] {
  return Object.entries(systemsByCompany).flatMap(([companyName, termList]) =>
    parseTerms(termList).map((term) => ({ ...term, category, companyName })),
  );
}

export const GAME_SYSTEMS: readonly GameSystem[] = [
  ...defineSystems('miniature', WARGAMES_BY_COMPANY),
  ...defineSystems('book', BOOK_SYSTEMS_BY_COMPANY),
];
