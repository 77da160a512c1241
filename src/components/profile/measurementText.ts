import {
  convertCmToImperial,
  convertImperialToCm,
  convertKgToPounds,
  convertPoundsToKg,
  parseDecimal,
  type Units,
} from '@hoopfed/core';
import { round } from 'es-toolkit';

/** Regions where people state body height in feet and body weight in pounds. */
const IMPERIAL_REGION_CODES = ['US', 'CA', 'PR', 'GU', 'VI', 'AS', 'MP', 'BS', 'LR', 'MM'];

export interface HeightText {
  centimeters: string;
  feet: string;
  inches: string;
}

export function getDefaultUnits(regionCode: string | null): Units {
  return regionCode && IMPERIAL_REGION_CODES.includes(regionCode) ? 'imperial' : 'metric';
}

/** Returns an empty string for NaN. */
export function formatWeightText(weightKg: number, units: Units): string {
  if (Number.isNaN(weightKg)) return '';
  return String(units === 'metric' ? round(weightKg, 1) : convertKgToPounds(weightKg));
}

/** Returns kilograms, or NaN when `text` is not a number. */
export function parseWeightText(text: string, units: Units): number {
  const weight = parseDecimal(text) ?? NaN;
  return units === 'metric' ? round(weight, 2) : convertPoundsToKg(weight);
}

/** Returns empty strings for NaN. */
export function formatHeightText(heightCm: number): HeightText {
  if (Number.isNaN(heightCm)) return { centimeters: '', feet: '', inches: '' };
  const { feet, inches } = convertCmToImperial(heightCm);
  return { centimeters: String(heightCm), feet: String(feet), inches: String(inches) };
}

/** Returns centimeters, or NaN for invalid text. Fractional feet are invalid, because "6.2" often means 6 ft 2 in. */
export function parseHeightText(text: HeightText, units: Units): number {
  if (units === 'metric') return Math.round(parseDecimal(text.centimeters) ?? NaN);
  const feet = parseDecimal(text.feet) ?? NaN;
  const inches = parseDecimal(text.inches.trim() || '0') ?? NaN;
  return Number.isInteger(feet) ? convertImperialToCm({ feet, inches }) : NaN;
}
