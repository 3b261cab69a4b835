/** Drawn stand-ins for a company's paperwork. All of it is invented. */

function drawPdfText(text: string, font: string, size: number, y: number): string {
  return `BT /${font} ${size} Tf 56 ${y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`;
}

/** Builds a one-page A4 PDF. `title` and `lines` must be ASCII. */
export function buildPdf(title: string, lines: string[]): Buffer {
  const content = [
    '0.05 0.19 0.31 rg 0 712 595 130 re f 1 g',
    drawPdfText('EXAMPLE HAULAGE', 'Bold', 13, 790),
    drawPdfText(title, 'Bold', 28, 748),
    '0.12 0.17 0.2 rg',
    ...lines.map((line, index) => drawPdfText(line, 'Regular', 18, 656 - index * 38)),
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /Regular 5 0 R /Bold 6 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'ascii');
}

export function drawTrafficPlan(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1000" font-family="sans-serif" font-size="26" fill="#1F2C34">
    <rect width="800" height="1000" fill="#F7F4EC"/>
    <rect width="800" height="110" fill="#0D3150"/>
    <text x="40" y="70" font-size="38" font-weight="bold" fill="#FFF">Harbour Link: site traffic plan</text>
    <rect y="880" width="800" height="80" fill="#C9D1D6"/>
    <text x="340" y="930">Wharf St</text>
    <g fill="none" stroke-linejoin="round">
      <path d="M170 880 V270 H630 V880" stroke="#C9D1D6" stroke-width="80"/>
      <path d="M170 850 V270 H630 V850" stroke="#FFF" stroke-width="6" stroke-dasharray="26 20"/>
      <path d="M146 600 L170 566 L194 600 M380 246 L414 270 L380 294 M606 566 L630 600 L654 566" stroke="#0D3150" stroke-width="10"/>
    </g>
    <rect x="236" y="350" width="334" height="190" fill="#FEF0CB" stroke="#F59E0B" stroke-width="4"/>
    <text x="403" y="435" text-anchor="middle" font-weight="bold">East pad: tip here</text>
    <text x="403" y="478" text-anchor="middle" fill="#991B1B">Power lines above</text>
    <text x="225" y="850" font-weight="bold">In: gate 2</text>
    <text x="420" y="790" font-weight="bold">Out: gate 3</text>
    <text x="130" y="185">One way, 10 km/h. Spotter on UHF 14.</text>
  </svg>`;
}
