// Suggestions only, the commonest in Tanzania first: any make or model can be typed.
const MODELS = {
  Toyota: [
    'IST',
    'Harrier',
    'Crown',
    'Alphard',
    'Noah',
    'RAV4',
    'Prado',
    'Hilux',
    'Hiace',
    'Corolla',
    'Vitz',
    'Probox',
    'Land Cruiser',
    'Premio',
    'Passo',
    'Raum',
    'Spacio',
    'Sienta',
    'Wish',
    'Vanguard',
    'Rumion',
    'Mark X',
    'Aqua',
    'Coaster',
    'Dyna',
    'TownAce',
  ],
  Nissan: ['X-Trail', 'Dualis', 'Juke', 'Note', 'March', 'Navara', 'Patrol', 'Caravan', 'Civilian'],
  Subaru: ['Forester', 'Impreza', 'Legacy', 'Outback', 'XV'],
  Suzuki: ['Carry', 'Swift', 'Escudo', 'Jimny'],
  Bajaj: ['Boxer', 'RE', 'Maxima', 'Pulsar'],
  TVS: ['King', 'HLX', 'Apache'],
  Mitsubishi: ['Pajero', 'Outlander', 'Canter', 'Fuso', 'Rosa', 'L200'],
  Honda: ['Fit', 'CR-V', 'Vezel', 'Crossroad', 'Ace'],
  Mazda: ['CX-5', 'Demio', 'Verisa', 'Axela', 'Bongo'],
  Isuzu: ['D-Max', 'Elf', 'Forward'],
  Haojue: [],
  Ford: ['Ranger', 'Everest'],
  'Land Rover': ['Defender', 'Discovery', 'Range Rover'],
  'Mercedes-Benz': ['C-Class', 'E-Class', 'Actros'],
  BMW: ['X1', 'X3', 'X5', '3 Series'],
  Volkswagen: ['Golf', 'Polo', 'Tiguan', 'Amarok'],
  Scania: [],
  Sinotruk: ['Howo'],
  Tata: [],
  Yutong: [],
};

export const MAKES = Object.keys(MODELS);

const SPELLINGS = new Map(
  Object.entries(MODELS)
    .flat(2)
    .map((name) => [name.toLowerCase(), name]),
);

/** A known make or model in its usual letter case; any other stays as it was typed. */
export const usualSpelling = (name) => SPELLINGS.get(name.toLowerCase()) ?? name;

export const modelsOf = (make) => {
  const name = usualSpelling(make?.trim() ?? '');
  return MAKES.includes(name) ? MODELS[name] : [];
};
