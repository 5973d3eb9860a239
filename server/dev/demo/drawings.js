import sharp from 'sharp';

const HOUSE_COLORS = ['#e8dcc4', '#c9d6df', '#e3c9b8', '#d5dcc5'];

function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawNeglectedLawn(variant) {
  const getX = (index) => (index * 173 + variant * 97) % 800;
  const getY = (index) => 385 + ((index * index * 7 + index * 59) % 210);
  return `<rect y="350" width="800" height="250" fill="#9a9455"/>
    ${repeatShape(7, (index) => `<ellipse cx="${getX(index)}" cy="${getY(index)}" rx="85" ry="22" fill="#86673f"/>`)}
    ${repeatShape(60, (index) => `<path d="M${getX(index)} ${getY(index)}l-9-24m9 24v-32m0 32l10-22" stroke="#5f6b2c" stroke-width="3"/>`)}`;
}

function drawFinishedLawn() {
  return `<rect y="350" width="800" height="250" fill="#4f9a3c"/>
    ${repeatShape(6, (index) => `<path d="M${index * 140} 350h70L${index * 260 - 170} 600h-130z" fill="#62ad4b"/>`)}
    <rect y="342" width="800" height="26" fill="#5b4130"/>
    ${repeatShape(14, (index) => `<circle cx="${index * 60 + 10}" cy="342" r="20" fill="#2f7135"/><circle cx="${index * 60 + 15}" cy="334" r="6" fill="${index % 2 ? '#f2c230' : '#e8718d'}"/>`)}`;
}

/** Returns a JPEG of a yard in the `phase` "before" or "after". Each integer `variant` is a different view. */
export function drawYardPhoto(phase, variant) {
  const houseX = 60 + ((variant * 130) % 380);
  const treeX = houseX > 250 ? 130 : 650;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">
    <rect width="800" height="600" fill="${phase === 'before' ? '#c3cdd4' : '#a5d3f2'}"/>
    ${repeatShape(27, (index) => `<rect x="${index * 30}" y="270" width="27" height="85" fill="#b08d62"/>`)}
    <g transform="translate(${houseX})">
      <rect y="170" width="320" height="185" fill="${HOUSE_COLORS[variant % HOUSE_COLORS.length]}"/>
      <path d="M-25 175L160 65l185 110z" fill="#564a48"/>
      <path d="M35 215h65v65h-65zM220 215h65v65h-65z" fill="#6f93ad" stroke="white" stroke-width="6"/>
      <rect x="132" y="235" width="56" height="120" fill="#7d3b2e"/>
    </g>
    <g transform="translate(${treeX})" fill="#3d7339">
      <rect x="-12" y="200" width="24" height="160" fill="#5b4130"/>
      <circle cy="140" r="72"/><circle cx="-52" cy="190" r="52"/><circle cx="52" cy="190" r="52"/>
    </g>
    ${phase === 'before' ? drawNeglectedLawn(variant) : drawFinishedLawn()}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
