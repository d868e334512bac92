import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import appConfig from "../app.json";

const ICON_DIRECTORY = path.join(__dirname, "../assets/icons");
const BACKGROUND_COLOR = appConfig.expo.android.adaptiveIcon.backgroundColor;

/** Every drawing below uses a canvas of 100 by 100 units. */
const MASCOT = readFileSync(path.join(ICON_DIRECTORY, "mascot.svg"), "utf8");

/** The mascot above a rising pitch line. */
const EMBLEM = `
  <path d="M14 78C24 72 32 74 44 78S74 85 86 58"
    fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round"/>
  <g transform="translate(15 12) scale(0.62)">${MASCOT}</g>`;

/** Android tints this icon and uses only its alpha channel, so the eye and wing are cut out. */
const MONOCHROME_EMBLEM = `
  <style>svg svg * { fill: #fff } #eye, #wing { fill: #000 } #wing { transform: translate(10, 14) scale(0.8) }</style>
  <mask id="emblem">${EMBLEM}</mask>
  <rect width="100" height="100" mask="url(#emblem)"/>`;

/** Keeps `drawing` inside the circle that every Android launcher leaves visible. */
function fitToAdaptiveSafeZone(drawing: string): string {
  return `<g transform="translate(22 21) scale(0.56)">${drawing}</g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`;
}

function writeIcon(fileName: string, sizePixels: number, drawing: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${drawing}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: sizePixels } }).render();
  writeFileSync(path.join(ICON_DIRECTORY, fileName), image.asPng());
}

writeIcon("icon.png", 1024, drawBackground(0) + EMBLEM);
writeIcon("adaptive-foreground.png", 1024, fitToAdaptiveSafeZone(EMBLEM));
writeIcon("adaptive-monochrome.png", 1024, fitToAdaptiveSafeZone(MONOCHROME_EMBLEM));
writeIcon("splash.png", 1024, MASCOT);
writeIcon("favicon.png", 48, drawBackground(22) + EMBLEM);
