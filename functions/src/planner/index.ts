import type { FunctionGroup } from '../core/functionGroup';
import { findIndoorAlternatives } from './findIndoorAlternatives';
import { findStopAlternatives } from './findStopAlternatives';
import { generateItinerary } from './generateItinerary';

export const plannerFunctions: FunctionGroup = {
  operations: [generateItinerary, findStopAlternatives, findIndoorAlternatives],
};
