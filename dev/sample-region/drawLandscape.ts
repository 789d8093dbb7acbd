import { range } from 'd3-array';
import sharp, { type Sharp } from 'sharp';

import { getNoise } from './noise';

const WIDTH = 960;
const HEIGHT = 720;

const PALETTES = [
  { sky: ['#3E7CC0', '#CFE3F0'], ridges: ['#9DB1CA', '#6A84A3', '#456252'], ground: '#6E8F45' },
  { sky: ['#2B3A6B', '#F6B45E'], ridges: ['#A2788A', '#68557A', '#33394D'], ground: '#4A5838' },
  { sky: ['#6F93B5', '#F1E7D2'], ridges: ['#B4B6C2', '#82889A', '#55644F'], ground: '#8A8F55' },
] as const;

function drawRidge(seed: number, layer: number, color: string): string {
  const points = range(0, WIDTH + 1, 8).map((x) => {
    const crest = Math.abs(getNoise(x, seed * 400 + layer * 900, 620 - layer * 60, 5));
    return `${x},${(190 + layer * 115 + crest * (250 - layer * 70)).toFixed(1)}`;
  });
  return `<polygon points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}" fill="${color}"/>`;
}

function drawLarch(seed: number, index: number): string {
  const offset = 150 + Math.abs(getNoise(index * 31, seed, 3)) * 420;
  const x = WIDTH / 2 + (index % 2 === 0 ? offset : -offset);
  return `<path transform="translate(${x} ${545 + index * 7}) scale(${0.5 + index * 0.07})"
    fill="${index % 3 === 0 ? '#2C4A30' : '#1E3826'}"
    d="M0-110 16-70 8-70 25-36 14-36 33-4 4-4 4 8-4 8-4-4-33-4-14-36-25-36-8-70-16-70Z"/>`;
}

/** Draws a trail in front of mountain ranges. Each `seed` gives another picture. */
export function drawLandscape(seed: number, hasTrees: boolean): Sharp {
  const { sky, ridges, ground } = PALETTES[seed % PALETTES.length] ?? PALETTES[0];
  const bend = (seed % 2 === 0 ? 1 : -1) * (60 + (seed % 5) * 25);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.55">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${480 - bend * 1.5}" cy="170" r="42" fill="#FFF3D0"/>
    ${ridges.map((color, layer) => drawRidge(seed, layer, color)).join('')}
    <path d="M0 560Q480 490 960 550V720H0Z" fill="${ground}"/>
    <path d="M370 720C${330 + bend} 610 ${520 - bend} 570 478 523h8C${560 - bend} 570 ${440 + bend} 610 590 720Z" fill="#CDB88E"/>
    ${range(hasTrees ? 16 : 0)
      .map((index) => drawLarch(seed, index))
      .join('')}
  </svg>`;
  return sharp(Buffer.from(svg));
}
