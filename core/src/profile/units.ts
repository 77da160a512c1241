import { round } from 'es-toolkit';

import type { Units } from './schema';

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
export const ML_PER_FLUID_OUNCE = 29.5735295625;
export const GRAMS_PER_OUNCE = 28.349523125;

export interface ImperialHeight {
  feet: number;
  inches: number;
}

/** Two decimals of a kilogram are enough for a one-decimal pound value to round-trip. */
export function convertPoundsToKg(pounds: number): number {
  return round(pounds * KG_PER_POUND, 2);
}

export function convertKgToPounds(weightKg: number): number {
  return round(weightKg / KG_PER_POUND, 1);
}

export function convertImperialToCm({ feet, inches }: ImperialHeight): number {
  return Math.round((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH);
}

export function convertCmToImperial(heightCm: number): ImperialHeight {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertFluidOuncesToMl(fluidOunces: number): number {
  return Math.round(fluidOunces * ML_PER_FLUID_OUNCE);
}

export function formatWeight(weightKg: number, units: Units): string {
  return units === 'metric' ? `${round(weightKg, 1)} kg` : `${convertKgToPounds(weightKg)} lb`;
}

export function formatHeight(heightCm: number, units: Units): string {
  if (units === 'metric') return `${heightCm} cm`;
  const { feet, inches } = convertCmToImperial(heightCm);
  return `${feet} ft ${inches} in`;
}
