import { createNegationCheck } from './createNegationCheck';
import { createPatternRule, type MatchContext } from './textRule';

/** Miniatures carry weapons, so a weapon's name counts only with a sign that it is real. */
const WEAPON_SOURCES = [
  '(?:real|actual|working|functional|functioning|unregistered|untraceable|unserialized) (?:9 ?mm )?(?:firearm|(?:hand|shot)?gun|pistol|rifle|revolver|grenade)s?',
  '(?:real|sharpened|live steel|carbon steel) (?:steel )?(?:sword|katana|dagger|machete|bayonet)s?',
  '(?:live|real) (?:[a-z0-9.]{2,6} )?(?:ammo|ammunition)|live (?:rounds|shells|grenades?)',
  'glock|sig sauer|ruger|smith (?:&|and) wesson|mossberg|remington 870|ar-15|ar15 (?:rifle|lower|upper)',
  String.raw`(?:9 ?mm|5\.56|7\.62|\.223|\.308|22 ?lr|45 ?acp|(?:12|20)[ -]?(?:gauge|ga)) (?:ammo|ammunition|rounds|shells|cartridges|handgun|pistol|shotgun|hollow points?)`,
  String.raw`rounds of (?:9 ?mm|5\.56|7\.62|\.223|\.308|\.22|\.45)`,
  'ghost guns?|(?:80%|stripped) lowers?|lower receivers?|auto sears?|solvent traps?|no (?:background check|ffl)',
  'brass knuckles|(?:switchblade|butterfly|gravity) kni(?:fe|ves)|pepper spray|(?:real|automatic) switchblade|(?:real|working|police|volt) (?:taser|stun gun)',
  'pipe bombs?|(?:real|illegal|homemade|m-?80) (?:fireworks|firecrackers|explosives)',
];
const DRUG_SOURCES = [
  'cocaine|heroin|fentanyl|meth|methamphetamine|mdma|ketamine|psilocybin|marijuana|cannabis|thc',
  'adderall|xanax|oxycodone|oxycontin|percocets?|vicodin|valium|ritalin|viagra|anabolic steroids',
  '(?:lsd|acid|ecstasy|molly|oxy) (?:tabs|pills|blotters?)|prescription (?:pills|drugs|meds|painkillers)',
  '(?:grams?|ounces?|oz|eighths?|bags?|tabs) of (?:weed|kush|hash|coke|shrooms|lsd|magic mushrooms)',
  '(?:weed|shrooms) (?:for sale|gummies|edibles|brownies)|vape (?:pens?|carts?|cartridges|juice)|cartons? of cigarettes',
];
const OTHER_SOURCES = [
  "(?:fake|forged) (?:ids?|passports?|driver'?s licen[sc]es?)|(?:stolen|cloned) (?:credit|debit|gift) cards?",
  'shoplifted|fell off (?:the back of )?a truck|(?:real|genuine|elephant) ivory|real human (?:skulls?|bones?|teeth)',
];
const SOURCES = [...WEAPON_SOURCES, ...DRUG_SOURCES, ...OTHER_SOURCES];
const COMPARISON =
  /\b(?:like|resembles?|based on|modell?ed (?:on|after)|(?:model|replica) of) (?:an? |the )?$/;
const COLOR_NAME = /^ (?:metal|gr[ae]y|white|paint|colou?r)\b/;
const isNegated = createNegationCheck(SOURCES.join('|'));

function isExempt(context: MatchContext): boolean {
  return (
    isNegated(context) || COMPARISON.test(context.textBefore) || COLOR_NAME.test(context.textAfter)
  );
}

export const PROHIBITED_GOODS_RULE = createPatternRule('prohibited_goods', SOURCES, isExempt);
