import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { InputFileError, readInputFile } from './inputFile';

export interface RegionInput {
  name: string;
  extractPath: string;
  elevationPath: string;
  credits: string[];
}

function getRegionName(directory: string): string {
  const name = path
    .basename(path.resolve(directory))
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
  if (name === '') {
    throw new InputFileError(directory, 'the directory name needs a Latin letter or a digit');
  }
  return name;
}

function getRequiredPath(directory: string, fileName: string): string {
  const filePath = path.join(directory, fileName);
  if (!existsSync(filePath)) {
    throw new InputFileError(filePath, 'this required file does not exist');
  }
  return filePath;
}

async function readCredits(creditsPath: string): Promise<string[]> {
  if (!existsSync(creditsPath)) {
    return [];
  }
  const text = await readInputFile(creditsPath, () => readFile(creditsPath, 'utf8'));
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export async function readRegionDirectory(directory: string): Promise<RegionInput> {
  if (!existsSync(directory)) {
    throw new InputFileError(directory, 'the directory does not exist');
  }
  return {
    name: getRegionName(directory),
    extractPath: getRequiredPath(directory, 'extract.osm.pbf'),
    elevationPath: getRequiredPath(directory, 'elevation.tif'),
    credits: await readCredits(path.join(directory, 'credits.txt')),
  };
}
