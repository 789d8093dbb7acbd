import type { ImportStep } from '../importStep';
import { photosStep } from './photosStep';
import { routingStep } from './routingStep';
import { searchStep } from './searchStep';
import { wikidataStep } from './wikidataStep';
import { wikipediaTagsStep } from './wikipediaTagsStep';

/** The steps that fill the tables behind the API. Wikipedia tags only fill gaps in Wikidata. */
export const DATA_STEPS: ImportStep[] = [
  routingStep,
  searchStep,
  wikidataStep,
  wikipediaTagsStep,
  photosStep,
];
