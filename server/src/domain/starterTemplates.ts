import type { ChecklistItem, ChecklistType } from './checklists.ts';

type StarterItem = Omit<ChecklistItem, 'id'>;

export interface StarterTemplate {
  name: string;
  items: StarterItem[];
}

function buildCriticalItem(prompt: string, expectedValue = true): StarterItem {
  return { prompt, kind: 'bool', critical: true, expectedValue };
}

function buildMinorItem(prompt: string, expectedValue = true): StarterItem {
  return { prompt, kind: 'bool', critical: false, expectedValue };
}

/** What a new company starts with. Admins edit them to suit their fleet. */
export const STARTER_TEMPLATES: Record<ChecklistType, StarterTemplate> = {
  prestart: {
    name: 'Pre-start',
    items: [
      { prompt: 'What does the odometer read?', kind: 'number', critical: false, unit: 'km' },
      buildCriticalItem('Do all lights and indicators work?'),
      buildCriticalItem('Are the tyres and wheel nuts sound?'),
      buildCriticalItem('Do the brakes work and hold air pressure?'),
      buildCriticalItem('Are the couplings, hoses and tailgate locks secure?'),
      buildMinorItem('Is any oil, fuel or coolant leaking?', false),
      buildMinorItem('Are the windscreen and mirrors clear and undamaged?'),
      { prompt: 'Take a photo of any new damage', kind: 'photo', critical: false },
      { prompt: 'Anything else the workshop should know?', kind: 'text', critical: false },
    ],
  },
  load_restraint: {
    name: 'Load restraint',
    items: [
      buildCriticalItem('Is the load covered and below the sides?'),
      buildCriticalItem('Are the tailgates locked?'),
      buildMinorItem('Are the drawbar and guards clear of loose material?'),
    ],
  },
  risk: {
    name: 'Tipping risk check',
    items: [
      buildCriticalItem('Is the ground firm and level?'),
      buildCriticalItem('Could the raised body reach power lines?', false),
      buildCriticalItem('Are people and plant clear of the truck?'),
    ],
  },
  fatigue: {
    name: 'Fit to drive',
    items: [
      buildCriticalItem('Have you had at least 7 hours of unbroken rest?'),
      buildCriticalItem('Are you free of alcohol, drugs and anything that makes you drowsy?'),
    ],
  },
  cml: {
    name: 'Concessional mass',
    items: [
      buildCriticalItem('Is your route approved for this mass?'),
      buildMinorItem('Is the suspension sitting level?'),
    ],
  },
};
