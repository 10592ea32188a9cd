const PALETTES = [
  { wall: '#CBD9EC', hood: '#334155' },
  { wall: '#EADFCB', hood: '#7C2D12' },
  { wall: '#CFE3D8', hood: '#312E81' },
];

/** A cartoon burglar peering at the phone, as an SVG data URI. `variant` selects the colors. */
export function drawPortrait(variant: number): string {
  const { wall, hood } = PALETTES[variant % PALETTES.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 300 400">
    <path d="M0 0h300v400H0z" fill="${wall}"/>
    <path d="M196 24h44v56h-44zm50 0h44v56h-44zm-50 62h44v56h-44zm50 0h44v56h-44z" fill="#fff" opacity=".55"/>
    <g transform="rotate(-6 150 220)">
      <path d="M-5 430c0-95 60-135 155-135s155 40 155 135zM150 72c62 0 98 54 98 125s-40 118-98 118-98-47-98-118S88 72 150 72z" fill="${hood}"/>
      <ellipse cx="150" cy="202" rx="76" ry="94" opacity=".3"/>
      <ellipse cx="150" cy="206" rx="64" ry="82" fill="#EBC3A0"/>
      <path d="M87 176q63-20 126 0v30q-32 16-63 0-31 16-63 0z" fill="#0F172A"/>
      <g fill="#fff"><ellipse cx="123" cy="191" rx="14" ry="10"/><ellipse cx="177" cy="191" rx="14" ry="10"/></g>
      <circle cx="125" cy="194" r="5"/><circle cx="175" cy="194" r="5"/>
      <path d="M143 230q7 6 14 0" fill="none" stroke="#0004" stroke-width="3" stroke-linecap="round"/>
      <ellipse cx="150" cy="256" rx="9" ry="11" fill="#5B2320"/>
      <path d="M126 312l-4 56m52-56 4 48" stroke="#E2E8F0" stroke-width="5" stroke-linecap="round"/>
    </g>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
