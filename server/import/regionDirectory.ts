import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { InputFileError, readInputFile } from './inputFile';
import { formatRegionName, formatRegionTitle } from './regionName';

export interface RegionInput {
  name: string;
  title: string;
  extractPath: string;
  elevationPath: string;
  credits: string[];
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
  const directoryName = path.basename(path.resolve(directory));
  const name = formatRegionName(directoryName);
  if (name === '') {
    throw new InputFileError(directory, 'the directory name needs a letter or a digit');
  }
  return {
    name,
    title: formatRegionTitle(directoryName),
    extractPath: getRequiredPath(directory, 'extract.osm.pbf'),
    elevationPath: getRequiredPath(directory, 'elevation.tif'),
    credits: await readCredits(path.join(directory, 'credits.txt')),
  };
}
