/** The paths of the two tabs that hold weekly plans. This directory contains the parts that they share. */
export type PlanTabPath = '/train' | '/fuel';
