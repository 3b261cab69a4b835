/** Drawn stand-ins for photos and signatures, as SVG. */

const PILE_COLOURS = ['#83898F', '#C2A878', '#6F757B'];

export function drawStockpile(variant: number): string {
  const peakX = 300 + (variant % 5) * 50;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#CFE3F3"/>
    <path d="M0 400 Q200 330 420 385 T800 370 V600 H0Z" fill="#9DB48F"/>
    <rect y="430" width="800" height="170" fill="#B59B73"/>
    <path d="M70 520 L${peakX - 50} 215 Q${peakX} 165 ${peakX + 50} 215 L740 520Z" fill="${PILE_COLOURS[variant % PILE_COLOURS.length]}"/>
    <path d="M${peakX + 20} 196 L${peakX + 50} 215 L740 520 H${peakX + 110}Z" fill="#000" opacity="0.12"/>
  </svg>`;
}

export function drawDocket(docketNo: string): string {
  const rows = [230, 150, 210, 120, 190].map(
    (width, index) =>
      `<rect x="280" y="${240 + index * 52}" width="${width}" height="12" fill="#8A9096"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#47525B"/>
    <g transform="rotate(-5 400 300)" font-family="monospace" fill="#30363B">
      <rect x="240" y="50" width="320" height="510" fill="#FFFDF7"/>
      <text x="280" y="125" font-size="30">WEIGHBRIDGE</text>
      <text x="280" y="185" font-size="40" font-weight="bold">${docketNo}</text>
      ${rows.join('')}
    </g>
  </svg>`;
}

export function drawSignature(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200">
    <path d="M40 130 C90 50 150 10 150 50 S80 190 105 170 S220 70 235 95 S225 150 270 125 S320 80 335 110 S400 125 430 105 S500 110 560 85"
      fill="none" stroke="#0D3150" stroke-width="6" stroke-linecap="round"/>
  </svg>`;
}
