// Renders the app icon, the splash image and the Android notification icon from app/assets/emblem.svg.
import sharp from 'sharp';

const EMBLEM_PATH = 'app/assets/emblem.svg';

// The emblem has the wide margin that Android's adaptive icon needs; the other icons crop it.
const CROPPED_AREA = { left: 152, top: 144, width: 720, height: 720 };

await sharp(EMBLEM_PATH).png({ palette: true }).toFile('app/assets/emblem.png');
await sharp(EMBLEM_PATH)
  .extract(CROPPED_AREA)
  .resize(1024)
  .flatten({ background: '#14213D' })
  .toFile('app/assets/icon.png');
await sharp(EMBLEM_PATH).extract(CROPPED_AREA).resize(96).linear(0, 255).toFile('app/assets/notification-icon.png');
