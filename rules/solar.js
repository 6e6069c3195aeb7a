export const SOLAR_MILESTONES = [
  'contractSigned',
  'design',
  'permit',
  'installation',
  'gridConnection',
  'commissioned',
];

export const MILESTONE_STATES = ['pending', 'inProgress', 'done'];
