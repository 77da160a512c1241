import { mealItemInputSchema } from '@hoopfed/core';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import CLASS_NAMES from '../../data/reader/classNames.json';
import { loadFoodTable } from '../foods/foodTable';
import { buildPlateItems } from './plateItems';

const foods = loadFoodTable();

/** Creates a horizontal run of cells that share `grams` equally. */
function createCells(probabilityByClass, { cellCount = 9, grams = 150, y = 0.5 } = {}) {
  const probabilities = CLASS_NAMES.map((className) => probabilityByClass[className] ?? 0);
  return range(cellCount).map((index) => ({
    x: (index + 0.5) / cellCount,
    y,
    grams: grams / cellCount,
    probabilities,
  }));
}

function buildItems(...cellGroups) {
  return buildPlateItems({ foodProbability: 1, cells: cellGroups.flat() }, foods);
}

function listFoodIds(...cellGroups) {
  return buildItems(...cellGroups).map((item) => item.foodId);
}

describe('buildPlateItems', () => {
  it('lists distinct foods from the largest to the smallest', () => {
    const cellGroups = [createCells({ broccoli: 1 }), createCells({ 'white-rice': 1 }, { cellCount: 20 })];
    expect(listFoodIds(...cellGroups)).toEqual(['white-rice', 'broccoli']);
  });

  it('returns no items when the food probability is low', () => {
    expect(buildPlateItems({ foodProbability: 0.01, cells: createCells({ steak: 1 }) }, foods)).toEqual([]);
  });

  it('returns no items when every cell is background', () => {
    expect(buildItems(createCells({ background: 1 }))).toEqual([]);
  });

  it('counts a piece of meat once when its cells disagree', () => {
    const chickenCells = createCells({ 'chicken-breast': 0.7, 'pork-chop': 0.3 });
    const porkCells = createCells({ 'chicken-breast': 0.4, 'pork-chop': 0.6 });
    expect(listFoodIds(chickenCells, porkCells)).toEqual(['chicken-breast']);
  });

  it("sums the probabilities of a food's variants", () => {
    expect(listFoodIds(createCells({ 'white-rice': 0.25, 'brown-rice': 0.35, quinoa: 0.4 }))).toEqual(['brown-rice']);
  });

  it('omits garnish', () => {
    expect(listFoodIds(createCells({ salmon: 1 }), createCells({ garnish: 1 }))).toEqual(['salmon']);
  });

  it('omits a region with a negligible area', () => {
    const cellGroups = [createCells({ steak: 1 }, { cellCount: 80 }), createCells({ peas: 1 }, { cellCount: 1 })];
    expect(listFoodIds(...cellGroups)).toEqual(['steak']);
  });

  it('lists at most six items', () => {
    const classNames = ['apple', 'banana', 'grapes', 'kiwi', 'mango', 'orange', 'pear', 'peach'];
    expect(buildItems(...classNames.map((className) => createCells({ [className]: 1 })))).toHaveLength(6);
  });

  it("gives more grams to a region with more of the model's grams", () => {
    const [smallItem] = buildItems(createCells({ pasta: 1 }, { grams: 100 }));
    const [largeItem] = buildItems(createCells({ pasta: 1 }, { grams: 400 }));
    expect(largeItem.grams).toBeGreaterThan(2 * smallItem.grams);
  });

  it('adds the grams of an omitted region to the listed items', () => {
    const steakCells = createCells({ steak: 1 }, { cellCount: 80 });
    const [item] = buildItems(steakCells, createCells({ peas: 1 }, { cellCount: 1, grams: 50 }));
    expect(item.grams).toBeGreaterThan(buildItems(steakCells)[0].grams);
  });

  it('lowers the grams of an energy-dense food that may be a lighter one', () => {
    const [certainItem] = buildItems(createCells({ 'chocolate-cake': 1 }));
    const [uncertainItem] = buildItems(createCells({ 'chocolate-cake': 0.6, 'black-beans': 0.4 }));
    expect(uncertainItem.grams).toBeLessThan(certainItem.grams);
  });

  it('caps grams at three usual portions', () => {
    const [item] = buildItems(createCells({ steak: 1 }, { grams: 9000 }));
    expect(item.grams).toBe(3 * foods.findFood('steak').usualGrams);
  });

  it('offers the runner-up class as an alternative', () => {
    const [item] = buildItems(createCells({ 'mashed-potatoes': 0.6, 'greek-yogurt': 0.4 }));
    expect(item.alternativeFoodIds[0]).toBe('greek-yogurt');
  });

  it('offers a similar food that is not a model class', () => {
    const [item] = buildItems(createCells({ 'chicken-burrito': 1 }));
    expect(item.alternativeFoodIds).toContain('breakfast-burrito');
  });

  it.each([
    [{ steak: 0.95, salmon: 0.05 }, false],
    [{ steak: 0.4, salmon: 0.3, tofu: 0.3 }, true],
  ])('for probabilities %o sets isUncertain to %s', (probabilityByClass, expected) => {
    expect(buildItems(createCells(probabilityByClass))[0].isUncertain).toBe(expected);
  });

  it('places the label of a split region on its larger part', () => {
    const [item] = buildItems(
      createCells({ corn: 1 }, { y: 0.15 }),
      createCells({ corn: 1 }, { y: 0.85, cellCount: 3 }),
    );
    expect(item.labelPosition).toEqual({ x: 0.5, y: 0.15 });
  });

  it('builds a valid item for every food class of the model', () => {
    const items = CLASS_NAMES.slice(2).flatMap((className) => buildItems(createCells({ [className]: 1 })));
    expect(items.map((item) => mealItemInputSchema.parse(item).foodId)).toEqual(CLASS_NAMES.slice(2));
  });
});
