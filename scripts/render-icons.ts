import path from 'node:path';
import sharp from 'sharp';

const CORAL = '#FF7A70';
const INK = '#2B2824';

// Android shows the middle 72 dp of a 108 dp layer, and any mask leaves a 66 dp circle of that.
const LAYER = 1080;
const VISIBLE = 720;

const asset = (name: string) => path.join(__dirname, '../assets', name);

const logo = (size: number, stylesheet?: string) =>
  sharp(asset('logo.svg'), { svg: { stylesheet } }).resize(size);

const adaptiveLayer = (stylesheet: string) => {
  const margin = (LAYER - VISIBLE) / 2;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return logo(VISIBLE, stylesheet).extend({ ...margins, background: 'transparent' });
};

const images = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': logo(1024, '#ground { display: none }').flatten({ background: CORAL }),
  'adaptive-icon.png': adaptiveLayer('#ground { display: none }'),
  'monochrome-icon.png': adaptiveLayer(
    '#ground, #light, #lens { display: none } #rice, #bowl { fill: #000 }',
  ),
  'splash.png': logo(1024),
  'splash-dark.png': logo(1024, `#ground, #lens { fill: ${INK} } #bowl { fill: ${CORAL} }`),
  'favicon.png': logo(96),
};

for (const [name, image] of Object.entries(images)) {
  void image.png({ compressionLevel: 9 }).toFile(asset(name));
}
