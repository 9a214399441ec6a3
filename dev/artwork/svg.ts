export const ARTWORK_SIZE = 900;

export function formatHsl(hue: number, saturation: number, lightness: number): string {
  return `hsl(${Math.round(hue + 360) % 360},${saturation}%,${lightness}%)`;
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

interface TextOptions {
  y: number;
  fontSize: number;
  maxWidth: number;
  fill: string;
}

/** Draws one centred line, reduced in size when it would exceed `maxWidth`. */
export function drawText(text: string, { y, fontSize, maxWidth, fill }: TextOptions): string {
  const fittedSize = Math.min(fontSize, maxWidth / (0.74 * text.length));
  return `<text x="450" y="${y}" font-family="DejaVu Sans, Verdana, sans-serif" font-weight="700" font-size="${fittedSize}" text-anchor="middle" fill="${fill}">${escapeXml(text)}</text>`;
}

/** Draws `subject` on a desk in front of a lit backdrop. */
export function drawStudio(hue: number, subject: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${ARTWORK_SIZE}" height="${ARTWORK_SIZE}" viewBox="0 0 900 900">
    <radialGradient id="backdrop" cy="0.4" r="0.75">
      <stop offset="0" stop-color="${formatHsl(hue, 22, 42)}"/><stop offset="1" stop-color="${formatHsl(hue, 28, 15)}"/>
    </radialGradient>
    <rect width="900" height="900" fill="url(#backdrop)"/>
    <rect y="660" width="900" height="240" fill="#000" opacity="0.22"/>
    <ellipse cx="450" cy="806" rx="330" ry="26" fill="#000" opacity="0.25"/>
    ${subject}
  </svg>`;
}
