import type { FunctionGroup } from '../core/functionGroup';
import { findNearestFacilities } from './findNearestFacilities';
import { getSuggestions } from './getSuggestions';

export const suggestionFunctions: FunctionGroup = { operations: [getSuggestions, findNearestFacilities] };
