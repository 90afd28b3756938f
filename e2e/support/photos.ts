/** Photos for tests and screenshots, drawn as SVG and encoded by the browser. */
import type {Phone} from './Phone';

const BOLTS = [0, 60, 120, 180, 240, 300]
  .map(
    angle =>
      `<g transform="rotate(${angle} 200 150)"><circle cx="200" cy="58" r="11" fill="#1d3a52"/><circle cx="199" cy="57" r="7" fill="url(#steel)"/></g>`,
  )
  .join('');

const SCENES = {
  bearing: `
    <rect width="400" height="300" fill="url(#wall)"/>
    <rect x="60" y="230" width="280" height="70" rx="8" fill="#24506f"/>
    <circle cx="200" cy="150" r="116" fill="url(#paint)"/>${BOLTS}
    <circle cx="200" cy="150" r="66" fill="#1d3a52"/>
    <circle cx="200" cy="150" r="54" fill="url(#steel)"/>
    <circle cx="200" cy="150" r="30" fill="#6b747c"/>
    <path d="M172 198q28 18 56 0q4 34-10 40q-2 40-12 42q-10-4-10-34q-24-8-24-48" fill="#2a1c0e" opacity=".9"/>`,
  nameplate: `
    <rect width="400" height="300" fill="url(#paint)"/>
    <rect x="60" y="60" width="280" height="180" rx="10" fill="url(#steel)"/>
    <g font-family="monospace" font-size="19" font-weight="bold" fill="#22282e">
      <text x="84" y="104">3~ MOTOR  225 S</text><text x="84" y="140">37 kW  1480 rpm</text>
      <text x="84" y="176">400 V  50 Hz</text><text x="84" y="212">DE 6313  NDE 6312</text>
    </g>`,
};

export type Scene = keyof typeof SCENES;

function buildSvg(scene: Scene) {
  const buildGradient = (id, from, to) =>
    `<linearGradient id="${id}" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">
    ${buildGradient('wall', '#8d9088', '#3f423e')}
    ${buildGradient('paint', '#4a8fbd', '#1f4a6b')}
    ${buildGradient('steel', '#f0f2f3', '#8f989f')}
    ${SCENES[scene]}</svg>`;
}

/** Returns a JPEG with an aspect ratio of 4:3. */
export async function drawPhoto(
  {page}: Phone,
  scene: Scene,
  widthPx = 1200,
): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    async ({svg, width}) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas = document.createElement('canvas');
      canvas.width = width;
      canvas.height = width * 0.75;
      canvas.getContext('2d').drawImage(image, 0, 0, width, canvas.height);
      return canvas.toDataURL('image/jpeg');
    },
    {svg: buildSvg(scene), width: widthPx},
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Presses the camera item of an open sheet and answers with a drawn photo. */
export async function takePhoto(
  phone: Phone,
  scene: Scene = 'bearing',
): Promise<void> {
  const buffer = await drawPhoto(phone, scene);
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressControl('Take a photo'),
  ]);
  await chooser.setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}
