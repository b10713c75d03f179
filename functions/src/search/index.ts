import type { FunctionGroup } from '../core/functionGroup';
import { getNearestCity } from './getNearestCity';
import { searchPlaces } from './searchPlaces';

export const searchFunctions: FunctionGroup = { operations: [searchPlaces, getNearestCity] };
