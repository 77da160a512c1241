import type { Goal, Position } from './schema';

const ARCHETYPES: Record<Position, Record<Goal, string>> = {
  PG: {
    endurance: 'Tempo Setter',
    explosiveness: 'Downhill Driver',
    strength: 'Power Guard',
    recovery: 'Steady Hand',
    skills: 'Floor General',
  },
  SG: {
    endurance: 'Off-Ball Runner',
    explosiveness: 'Slasher',
    strength: 'Two-Way Guard',
    recovery: 'Closer',
    skills: 'Sharpshooter',
  },
  SF: {
    endurance: 'Two-Way Wing',
    explosiveness: 'High Flyer',
    strength: 'Lockdown Wing',
    recovery: 'Every-Night Wing',
    skills: 'Point Forward',
  },
  PF: {
    endurance: 'Rim Runner',
    explosiveness: 'Lob Threat',
    strength: 'Glass Cleaner',
    recovery: 'Workhorse',
    skills: 'Stretch Four',
  },
  C: {
    endurance: 'Running Five',
    explosiveness: 'Rim Protector',
    strength: 'Paint Anchor',
    recovery: 'Iron Post',
    skills: 'Post Playmaker',
  },
};

export function getArchetype(position: Position, mainGoal: Goal): string {
  return ARCHETYPES[position][mainGoal];
}
