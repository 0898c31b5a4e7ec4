import type { Chapter } from './write-files';

export const staffHandbook: Chapter[] = [
  [
    'Welcome',
    'Sonnhalde Care is home to 84 residents. Whether you nurse, drive, cook or clean, you are part of their day.',
    'This handbook explains how we work together. If something is unclear, ask your team lead or Sandra Brunner in HR.',
    'Wear your name badge where residents can read it, and knock before you enter a room.',
  ],
  [
    'Working hours',
    'A full-time week has 42 hours. The early shift runs from 06:45 to 15:45, the late shift from 13:00 to 22:00 and the night shift from 21:45 to 07:00.',
    'Rotas appear six weeks ahead. You may swap a shift with a colleague of the same qualification once your ward manager has agreed.',
    'Changing into work clothes counts as working time: ten minutes a day.',
  ],
  [
    'Holidays and sickness',
    'You have 25 days of holiday a year, and 30 from the age of 50. Send your vacation request in the app at least eight weeks ahead.',
    'If you are ill, phone your ward before the shift starts. From the fourth day we need a medical certificate.',
  ],
  [
    'Confidentiality',
    'What you learn about residents stays in the house, also after you leave us.',
    'Never photograph residents or their records with a private phone. Refer questions from relatives to the nurse on duty.',
  ],
];

export const expenseRules: Chapter[] = [
  [
    'What we pay back',
    'Train tickets in second class, CHF 0.70 for each kilometre in your own car, and up to CHF 25 for lunch on a training day.',
  ],
  [
    'How to claim',
    'Send the expense form in the app within 30 days, with a photo of the receipt.',
    'Approved claims are paid with the next salary.',
  ],
];

export const emergencyPlan: Chapter[] = [
  [
    'In case of fire',
    '1. Raise the alarm: press the nearest call point and phone 118.',
    '2. Rescue: move residents behind the next fire door. Do not use the lift.',
    '3. Close doors and windows.',
    '4. Fight the fire only if you can do so safely.',
    'The assembly point is the visitors’ car park.',
  ],
  [
    'Medical emergency',
    'Call the nurse on duty, then the ambulance on 144. Stay with the person.',
    'A defibrillator hangs at the reception and beside the lift on the second floor.',
    'Poisoning: phone 145. Police: 117.',
  ],
];

export const handHygiene = (seconds: number): Chapter[] => [
  [
    'Hand hygiene',
    'Disinfect your hands before and after every contact with a resident, and after taking off gloves.',
    `Rub a full palm of disinfectant into dry hands for ${seconds} seconds. Remember thumbs and fingertips.`,
    'Rings, watches and artificial nails are not worn on duty.',
  ],
];

export const wardRota = `Ward 2, standard week

           Early      Late
Monday     Anna       Fatlinda
Tuesday    Anna       Marc
Wednesday  Fatlinda   Marc
Thursday   Marc       Anna
Friday     Fatlinda   Anna

Handover is at 13:00 in the ward office.
`;

export const vehicleCheck = `Before every trip

- Tyres, lights and wipers
- Wheelchair ramp and all four belts
- First-aid kit and warning triangle
- Enter the mileage in the logbook

Report any damage to Reto before you leave.
`;
