import type { ProductDefinition } from './productDefinition';

export const HOUSEHOLD: ProductDefinition[] = [
  {
    barcode: '9523470001045',
    brand: 'Brightwater',
    name: 'Lemon Dish Soap',
    netContent: '500 ml',
    serving: [100, 'ml'],
    nutrition: null,
    prices: { harbor: 329, pantry: 279, corner: 349, maple: 299 },
    pack: {
      shape: 'bottle',
      pattern: 'dots',
      motif: 'lemon',
      colours: ['#ffffff', '#12606b', '#9fe0dd', '#f5dc4a'],
    },
  },
  {
    barcode: '9523470001342',
    brand: 'Brightwater',
    name: 'Laundry Powder',
    netContent: '1.2 kg',
    serving: [100, 'g'],
    nutrition: null,
    prices: { harbor: 1099, pantry: 949, corner: 1149, maple: 899 },
    outOfStockAt: ['maple'],
    pack: {
      shape: 'box',
      pattern: 'waves',
      motif: 'bubbles',
      colours: ['#1170b8', '#ffffff', '#8fd3f7'],
    },
  },
  {
    barcode: '9523484001468',
    brand: 'Willowmere',
    name: 'Eucalyptus Bath Salts',
    netContent: '500 g',
    serving: [100, 'g'],
    nutrition: null,
    prices: { harbor: 799, pantry: 749, maple: 699 },
    pack: {
      shape: 'pouch',
      pattern: 'waves',
      motif: 'leaves',
      colours: ['#e3efe6', '#1d4a42', '#9cc9b4'],
    },
  },
];
