import { drawStudio, formatHsl } from './svg';

const WEAPONS = [
  '<path d="M-104-190v-250l13-36 13 36v250z" fill="#DDE3EA"/><rect x="-132" y="-196" width="82" height="15" rx="7" fill="#D9A93F"/>',
  '<rect x="-96" y="-450" width="11" height="450" fill="#7A5634"/><path d="M-90-540l24 70-24 30-24-30z" fill="#DDE3EA"/>',
  '<rect x="-96" y="-420" width="12" height="330" fill="#7A5634"/><path d="M-92-400q-50 0-76-34-22 70 0 136 26-34 76-34z" fill="#DDE3EA"/>',
];

function drawKnight(hue: number, saturation: number, weaponIndex: number): string {
  const [light, base, dark] = [58, 44, 26].map((lightness) =>
    formatHsl(hue, saturation, lightness),
  );
  return `<path d="M-135 0v24a135 34 0 0 0 270 0V0z" fill="#101114"/><ellipse rx="135" ry="34" fill="#57503F"/>
    <path d="M-58-290h116l46 262q-104 26-208 0z" fill="${dark}"/>
    <path d="M-50-150h44l-14 152h-56l18-26zM50-150H6L20 2h56L58-24z" fill="${base}"/>
    <path d="M-62-296h124l-14 150h-96z" fill="${base}"/><path d="M-62-296H0v150h-48z" fill="${light}"/>
    <path d="M-24-150h48v78L0-54l-24-18z" fill="#EFE6D2"/><rect x="-52" y="-164" width="104" height="18" fill="#4A3320"/>
    <path d="M-38-296v-52a38 44 0 0 1 76 0v52L0-280z" fill="${light}"/><path d="M-28-342h56v12H6v32H-6v-32h-22z" fill="#14161B"/>
    <path d="M-4-390q10-56 66-34-36 4-52 40z" fill="#D9A93F"/>
    ${WEAPONS[weaponIndex % WEAPONS.length]}
    <path d="M-72-270l-18 100" stroke="${base}" stroke-width="34" stroke-linecap="round"/>
    <path d="M-108-252a42 46 0 0 1 76-36zM108-252a42 46 0 0 0-76-36z" fill="${light}" stroke="#D9A93F" stroke-width="6"/>
    <path d="M30-246h108v78q0 56-54 82-54-26-54-82z" fill="${dark}" stroke="#D9A93F" stroke-width="8"/>
    <path d="M84-218l24 46-24 46-24-46z" fill="#EFE6D2"/>`;
}

/** Draws one hero or a squad of three. Unpainted models are grey. */
export function drawMiniatures(hue: number, modelCount: number, isPainted: boolean): string {
  const knight = drawKnight(hue, isPainted ? 58 : 4, modelCount);
  const transforms =
    modelCount > 1
      ? [
          'translate(200 700) scale(.9)',
          'translate(715 700) scale(.9)',
          'translate(455 775) scale(1.15)',
        ]
      : ['translate(450 770) scale(1.35)'];
  return drawStudio(
    hue + 160,
    transforms.map((transform) => `<g transform="${transform}">${knight}</g>`).join(''),
  );
}

export function drawDice(hue: number): string {
  const drawDie = (dieHue: number, transform: string): string =>
    `<g transform="${transform}" stroke="${formatHsl(dieHue, 70, 80)}" stroke-width="3" stroke-linejoin="round">
      <path d="M0-100L87-50V50L0 100-87 50V-50z" fill="${formatHsl(dieHue, 60, 36)}"/>
      <path d="M0-58L54 34H-54z" fill="${formatHsl(dieHue, 65, 52)}"/>
      <path d="M0-100v42L87-50 54 34 87 50M54 34L0 100-54 34-87 50M-54 34L-87-50 0-58" fill="none"/>
    </g>`;
  return drawStudio(
    hue,
    drawDie(hue + 50, 'translate(200 620) rotate(12) scale(1.3)') +
      drawDie(hue - 50, 'translate(710 630) rotate(-20) scale(1.2)') +
      drawDie(hue, 'translate(450 580) scale(2.2)'),
  );
}
