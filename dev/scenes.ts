export const SCENE_SIZE = { width: 1024, height: 768 };

const tiles = Array.from({ length: 9 }, (_, index) => `M${index * 128 + 30} 520v250`).join('');

/** Drawn stand-ins for site photos. `stain` is the middle of the damp patch, in fractions. */
export const SCENES = {
  ceiling: {
    paint: '#e9e5dc',
    stain: { x: 0.52, y: 0.36 },
    fittings: `<path d="M0 560 430 640 1024 520V768H0z" fill="#cfcabd"/>
      <path d="M0 560 430 640V768H0z" fill="#bdb8ab"/>
      <path d="M0 560 430 640 1024 520" fill="none" stroke="#f6f3ec" stroke-width="26"/>
      <ellipse cx="150" cy="130" rx="92" ry="62" fill="#b9b5ac"/>
      <ellipse cx="150" cy="138" rx="84" ry="56" fill="#fffef8"/>`,
  },
  window: {
    paint: '#e3e0d2',
    stain: { x: 0.44, y: 0.62 },
    fittings: `<path d="M560 0H1024V400H560z" fill="#d5e8f4"/>
      <path d="M620 400V150h80v250zm110 0V70h95v330zm130 0V190h110v210z" fill="#b4c5d2"/>
      <path d="M560 0V400H1024M800 0V400" fill="none" stroke="#8b9096" stroke-width="24"/>
      <path d="M520 410H1024v34H505z" fill="#f4f1e8"/><path d="M505 444H1024v12H512z" fill="#aaa697"/>`,
  },
  bathroom: {
    paint: '#ecebe6',
    stain: { x: 0.58, y: 0.34 },
    fittings: `<path d="M0 520H1024V768H0z" fill="#bcd3d3"/>
      <path d="M0 520H1024M0 648H1024${tiles}" stroke="#edf1ee" stroke-width="6"/>
      <path d="M820 768V330q0-70-70-70h-50" fill="none" stroke="#8f9295" stroke-width="70"/>
      <path d="M806 768V332q0-58-58-58h-48" fill="none" stroke="#c3c6c8" stroke-width="18"/>
      <path d="M776 440h88v30h-88z" fill="#74777a"/>`,
  },
  wall: {
    paint: '#ded9cb',
    stain: { x: 0.4, y: 0.58 },
    fittings: `<path d="M0 690 1024 650V768H0z" fill="#8a6746"/>
      <path d="M0 640 1024 606v46L0 692z" fill="#5d432d"/>
      <rect x="790" y="400" width="104" height="100" rx="8" fill="#f7f6f1" stroke="#b5b1a5" stroke-width="4"/>
      <path d="M842 428v20M816 470h18m16 0h18" stroke="#444" stroke-width="8"/>`,
  },
};

export type SceneName = keyof typeof SCENES;

/** Rings roughened by noise make the tide lines that water leaves each time it dries. */
export function sceneSvg(name: SceneName, seed = 1): string {
  const { paint, stain, fittings } = SCENES[name];
  const { width, height } = SCENE_SIZE;
  const ring = (scale: number, fill: string, opacity: number) =>
    `<ellipse cx="${stain.x * width}" cy="${stain.y * height}" rx="${250 * scale}" ry="${170 * scale}"
      fill="${fill}" fill-opacity="${opacity}" stroke="#7a5526" stroke-opacity=".55" stroke-width="5"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="seep" x="-30%" y="-40%" width="160%" height="180%" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency=".008" numOctaves="4" seed="${seed + name.length}"/>
      <feDisplacementMap in="SourceGraphic" scale="190" xChannelSelector="R" yChannelSelector="G"/>
      <feGaussianBlur stdDeviation="1.8"/>
    </filter>
    <filter id="mould" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency=".09" numOctaves="2" seed="${seed}"/>
      <feColorMatrix values="0 0 0 0 .16  0 0 0 0 .17  0 0 0 0 .12  9 0 0 0 -5.1"/>
      <feComposite operator="in" in2="SourceGraphic"/>
    </filter>
    <radialGradient id="fade"><stop/><stop offset="1" stop-opacity="0"/></radialGradient>
    <radialGradient id="light" cx=".42" cy=".38" r=".85">
      <stop offset=".3" stop-opacity="0"/><stop offset="1" stop-opacity=".38"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${paint}"/>
    <g filter="url(#seep)">${ring(1, '#c9a862', 0.3)}${ring(0.7, '#b58a45', 0.3)}${ring(0.38, '#84683f', 0.42)}</g>
    <circle cx="${stain.x * width}" cy="${stain.y * height}" r="150" fill="url(#fade)" filter="url(#mould)"/>
    ${fittings}
    <rect width="100%" height="100%" fill="url(#light)"/>
  </svg>`;
}
