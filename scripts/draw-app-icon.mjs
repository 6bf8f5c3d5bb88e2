// Draws the app's icon for Android, iOS and the browser. The results are committed.
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {ROOT} from './freshness.mjs';

const inApp = path => join(ROOT, 'app', path);
const {light} = JSON.parse(readFileSync(inApp('src/theme/palette.json'), 'utf8'));
const [PAPER, INK] = [light['brand-fill'], light['on-fill']];

// The three faces of a cube, 24 units high around the origin. The stroke rounds their corners.
const CUBE =
  'M0,-11.2 L8.4,-6.35 L0,-1.5 L-8.4,-6.35 Z M-9.7,-4.1 L-1.3,0.75 L-1.3,10.45 L-9.7,5.6 Z M9.7,-4.1 L1.3,0.75 L1.3,10.45 L9.7,5.6 Z';
const STROKE = 1.3;

/** A smaller `side` leaves less room around the cube. */
const svg = (side, radius) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}" width="1024" height="1024">
  <rect width="${side}" height="${side}" rx="${radius}" fill="${PAPER}"/>
  <path transform="translate(${side / 2} ${side / 2})" d="${CUBE}" fill="${INK}" stroke="${INK}" stroke-width="${STROKE}" stroke-linejoin="round"/>
</svg>
`;

const androidVector = (side, dp) =>
  `<!-- Drawn by scripts/draw-app-icon.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${side / 2}" android:translateY="${side / 2}">
        <path android:pathData="${CUBE}"
            android:fillColor="${INK}" android:strokeColor="${INK}" android:strokeWidth="${STROKE}" android:strokeLineJoin="round" />
    </group>
</vector>
`;

const DRAWABLES = 'android/app/src/main/res/drawable';
// A launcher shows only the middle two thirds of an adaptive icon.
writeFileSync(inApp(`${DRAWABLES}/ic_launcher_foreground.xml`), androidVector(60, 108));
writeFileSync(inApp(`${DRAWABLES}/ic_notification.xml`), androidVector(26, 24));
writeFileSync(inApp('public/favicon.svg'), svg(32, 7));
// The App Store refuses an icon with transparency, and iOS rounds the corners itself.
await sharp(Buffer.from(svg(40, 0)))
  .removeAlpha()
  .toFile(inApp('ios/Supply/Images.xcassets/AppIcon.appiconset/icon.png'));
