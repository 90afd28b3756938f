/** The demo plant: a paper mill with a few developing faults. */
import type {CreateBodies} from '../../src/domain/records';
import type {MachineCondition} from '../sensor/signals';

export interface DemoPoint extends Partial<CreateBodies['point']> {
  name: string;
  /** The value of a manual point on a healthy machine. */
  normalValue?: number;
}

const MOTOR_POINTS: DemoPoint[] = [
  {name: 'Motor DE H'},
  {name: 'Motor DE A', axis: 'A'},
  {
    name: 'Motor DE',
    technique: 'temperature',
    warn: 75,
    alarm: 90,
    normalValue: 54,
  },
];
const VISUAL_POINT = {
  technique: 'visual',
  warn: 3,
  alarm: 4,
  normalValue: 1,
} as const;

export const DEMO_POINTS = {
  pump: [...MOTOR_POINTS, {name: 'Seal check', ...VISUAL_POINT}],
  fan: [
    ...MOTOR_POINTS,
    {name: 'Fan bearing grease', technique: 'lubrication', normalValue: 12},
  ],
  gearbox: [
    {name: 'Input shaft H'},
    {
      name: 'Sump oil',
      technique: 'oil',
      warn: 500,
      alarm: 1000,
      normalValue: 140,
    },
  ],
  vessel: [
    {
      name: 'Pressure',
      technique: 'process',
      unit: 'bar',
      lowAlarm: 3,
      lowWarn: 4.5,
      warn: 8,
      alarm: 9,
      normalValue: 6.2,
    },
    {name: 'Shell check', ...VISUAL_POINT},
  ],
} satisfies Record<string, DemoPoint[]>;

export interface DemoAsset {
  name: string;
  tagCode: string;
  kind: keyof typeof DEMO_POINTS;
  rpm?: number;
  criticality: number;
  /** The fault of the vibration points, and its severity at the latest reading. */
  fault?: {condition: MachineCondition; severity: number};
  /** Manual points that drift, with their latest values. */
  latestValues?: Record<string, number>;
  isUnmeasured?: boolean;
}

export interface DemoArea {
  name: string;
  routeName: string;
  intervalDays: number;
  daysSinceLastRun: number;
  assets: DemoAsset[];
}

export const DEMO_AREAS: DemoArea[] = [
  {
    name: 'Pump house',
    routeName: 'Pump house weekly',
    intervalDays: 7,
    daysSinceLastRun: 7,
    assets: [
      {
        name: 'Cooling pump 1',
        tagCode: 'P-101',
        kind: 'pump',
        rpm: 1480,
        criticality: 4,
      },
      {
        name: 'Cooling pump 2',
        tagCode: 'P-102',
        kind: 'pump',
        rpm: 1480,
        criticality: 4,
        fault: {condition: 'outerRace', severity: 1.05},
        latestValues: {'Motor DE': 78.4},
      },
      {
        name: 'Fire water pump',
        tagCode: 'P-105',
        kind: 'pump',
        rpm: 2960,
        criticality: 5,
      },
      {
        name: 'Raw water pump',
        tagCode: 'P-108',
        kind: 'pump',
        rpm: 985,
        criticality: 3,
      },
      {
        name: 'Header tank',
        tagCode: 'T-110',
        kind: 'vessel',
        criticality: 2,
        isUnmeasured: true,
      },
    ],
  },
  {
    name: 'Boiler house',
    routeName: 'Boiler house',
    intervalDays: 14,
    daysSinceLastRun: 16,
    assets: [
      {
        name: 'ID fan 1',
        tagCode: 'F-201',
        kind: 'fan',
        rpm: 990,
        criticality: 5,
        fault: {condition: 'imbalance', severity: 0.98},
      },
      {
        name: 'FD fan 1',
        tagCode: 'F-202',
        kind: 'fan',
        rpm: 1485,
        criticality: 4,
      },
      {
        name: 'Feedwater pump 1',
        tagCode: 'P-211',
        kind: 'pump',
        rpm: 2970,
        criticality: 5,
      },
      {
        name: 'Feedwater pump 2',
        tagCode: 'P-212',
        kind: 'pump',
        rpm: 2970,
        criticality: 5,
      },
      {
        name: 'Condensate pump',
        tagCode: 'P-215',
        kind: 'pump',
        rpm: 1470,
        criticality: 3,
        fault: {condition: 'misalignment', severity: 0.75},
      },
      {name: 'Deaerator', tagCode: 'V-220', kind: 'vessel', criticality: 4},
    ],
  },
  {
    name: 'Stock preparation',
    routeName: 'Stock preparation',
    intervalDays: 28,
    daysSinceLastRun: 3,
    assets: [
      {
        name: 'Pulper drive',
        tagCode: 'G-301',
        kind: 'gearbox',
        rpm: 990,
        criticality: 4,
      },
      {
        name: 'Refiner gearbox',
        tagCode: 'G-310',
        kind: 'gearbox',
        rpm: 1490,
        criticality: 4,
        latestValues: {'Sump oil': 640},
      },
      {
        name: 'Stock pump 1',
        tagCode: 'P-321',
        kind: 'pump',
        rpm: 1475,
        criticality: 3,
      },
      {
        name: 'Stock pump 2',
        tagCode: 'P-322',
        kind: 'pump',
        rpm: 1475,
        criticality: 3,
        fault: {condition: 'innerRace', severity: 0.35},
      },
      {
        name: 'Chest agitator',
        tagCode: 'G-330',
        kind: 'gearbox',
        rpm: 980,
        criticality: 2,
      },
      {
        name: 'White water tank',
        tagCode: 'T-340',
        kind: 'vessel',
        criticality: 2,
      },
    ],
  },
  {
    name: 'Paper machine',
    routeName: 'Paper machine',
    intervalDays: 14,
    daysSinceLastRun: 1,
    assets: [
      {
        name: 'Fan pump',
        tagCode: 'P-401',
        kind: 'pump',
        rpm: 990,
        criticality: 5,
      },
      {
        name: 'Vacuum pump',
        tagCode: 'P-410',
        kind: 'pump',
        rpm: 1480,
        criticality: 4,
      },
      {
        name: 'Press drive',
        tagCode: 'G-420',
        kind: 'gearbox',
        rpm: 1490,
        criticality: 5,
      },
      {
        name: 'Dryer drive',
        tagCode: 'G-430',
        kind: 'gearbox',
        rpm: 1490,
        criticality: 5,
      },
      {
        name: 'Hood exhaust fan',
        tagCode: 'F-441',
        kind: 'fan',
        rpm: 1460,
        criticality: 3,
        fault: {condition: 'looseness', severity: 0.7},
      },
      {
        name: 'Hood supply fan',
        tagCode: 'F-442',
        kind: 'fan',
        rpm: 1460,
        criticality: 3,
      },
      {
        name: 'Reel drive',
        tagCode: 'G-450',
        kind: 'gearbox',
        rpm: 1485,
        criticality: 4,
      },
      {name: 'Air receiver', tagCode: 'V-460', kind: 'vessel', criticality: 3},
    ],
  },
];

export const DEMO_ACTIONS: (Partial<CreateBodies['action']> & {
  tagCode: string;
  ageDays: number;
})[] = [
  {
    tagCode: 'P-102',
    ageDays: 6,
    priority: 'urgent',
    title: 'Replace motor DE bearing',
    description:
      'Rumble at the drive end, and the housing is hot. Grease is dark at the relief plug.',
  },
  {
    tagCode: 'F-201',
    ageDays: 15,
    priority: 'high',
    title: 'Clean and balance impeller',
    description: 'Ash has built up on the blades since the last outage.',
  },
  {
    tagCode: 'G-310',
    ageDays: 3,
    priority: 'medium',
    title: 'Check breather for water ingress',
    description: 'The wash-down hose is used next to the breather.',
  },
  {
    tagCode: 'P-215',
    ageDays: 12,
    priority: 'medium',
    status: 'in_progress',
    title: 'Realign motor to pump',
    description: 'Check for soft foot first.',
  },
  {
    tagCode: 'F-441',
    ageDays: 1,
    priority: 'low',
    title: 'Tighten bearing pedestal bolts',
    description: '',
  },
];
