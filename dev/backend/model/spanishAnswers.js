import { englishAnswers } from './englishAnswers.js';

/** The Spanish counterpart of englishAnswers. */
export const spanishAnswers = {
  food: {
    ...englishAnswers.food,
    label: 'Ramen shoyu',
    summary: 'Fideos de trigo en un caldo claro de soja, con cerdo, huevo y cebolleta.',
    ingredients: [
      { amount: '200 g', name: 'fideos de ramen' },
      { amount: '800 ml', name: 'caldo de pollo' },
      { amount: '3 cdas.', name: 'salsa de soja' },
      { amount: '1 cda.', name: 'mirin' },
      { amount: '6 lonchas', name: 'cerdo estofado' },
      { amount: '2', name: 'huevos' },
      { amount: '', name: 'Jengibre, cebolleta y nori' },
    ],
    steps: [
      'Cuece el caldo a fuego lento con el jengibre durante 20 minutos.',
      'Sazona con la salsa de soja y el mirin.',
      'Hierve los huevos 7 minutos, enfríalos en agua con hielo y pártelos.',
      'Cuece los fideos 2 minutos y escúrrelos bien.',
      'Vierte el caldo sobre los fideos y añade el cerdo, el huevo, la cebolleta y el nori.',
    ],
  },
  nature: {
    ...englishAnswers.nature,
    label: 'Mariposa monarca',
    summary:
      'Una gran mariposa naranja con venas negras y bordes moteados de blanco. Vive en campos y jardines donde crece el algodoncillo.',
    category: 'Insecto',
    facts: [
      'Mide de 9 a 10 cm con las alas abiertas.',
      'Migra hasta 4800 km cada otoño.',
      'Sus orugas solo comen algodoncillo, que las hace tóxicas para las aves.',
    ],
    lookAlikes: [
      'Virrey: más pequeña, con una línea negra que cruza el ala posterior.',
      'Reina: de un marrón más oscuro y con venas más tenues.',
    ],
  },
  product: {
    ...englishAnswers.product,
    label: 'Auriculares inalámbricos de diadema',
    summary:
      'Auriculares Bluetooth cerrados de color verde azulado, con diadema acolchada y guías metálicas. Las almohadillas rodean la oreja y aíslan del ruido.',
  },
  vehicle: {
    ...englishAnswers.vehicle,
    summary: 'Un cupé mediano de dos puertas de la séptima generación del Accord.',
    specs: [
      { topic: 'engine', key: 'Motor', value: '2,4 L I4 o 3,0 L V6' },
      { topic: 'other', key: 'Potencia', value: '160–244 hp' },
      { topic: 'drive', key: 'Tracción', value: 'Delantera' },
      { topic: 'other', key: 'Plazas', value: '5' },
    ],
    history: [
      'La séptima generación llegó como modelo 2003 y se rediseñó en 2006.',
      'Los primeros V6 automáticos sufren desgaste de la transmisión. Pide el historial del taller.',
    ],
    parts: [
      'Kit de distribución',
      'Pastillas de freno delanteras',
      'Filtro de habitáculo',
      'Bujías',
    ],
  },
  otherVehicle: {
    ...englishAnswers.otherVehicle,
    summary: 'Datos de ejemplo válidos para la mayoría de los vehículos.',
    specs: [{ topic: 'other', key: 'Intervalo de revisión', value: '12 meses' }],
    history: ['Consulta las llamadas a revisión del fabricante para este año de modelo.'],
    parts: ['Pastillas de freno delanteras', 'Escobillas', 'Filtro de habitáculo'],
  },
  ocr: { summary: 'Texto impreso leído de la foto.' },
  study: {
    summary: 'Los términos y datos clave de tus páginas.',
    keyPointsHeading: 'Puntos clave',
    adviceHeading: 'Cómo estudiarlo',
    advice:
      '1. Lee los puntos clave una vez.\n2. Tápalos y explica cada uno con tus palabras.\n3. Practica las tarjetas hasta sabértelas todas.',
    formatQuestion: (term, isPlural) => `¿Qué ${isPlural ? 'son' : 'es'} ${term}?`,
    formatCloze: (sentence) => `Completa el hueco: ${sentence}`,
  },
  math: {
    arithmetic: {
      summary: 'Un cálculo',
      concept: 'Resuelve primero los paréntesis, luego las potencias, los productos y las sumas.',
    },
    linear: {
      summary: 'Una ecuación lineal',
      concept: 'Una ecuación sigue siendo cierta si haces lo mismo en los dos lados.',
    },
    quadratic: {
      summary: 'Una ecuación de segundo grado',
      concept:
        'Un producto solo es cero si lo es uno de sus factores, así que escribe la ecuación como un producto.',
    },
    evaluate: 'Sigue el orden de las operaciones.',
    collect: 'Pasa la incógnita a la izquierda y los números a la derecha.',
    divide: 'Divide los dos lados entre el coeficiente.',
    discriminant: 'Calcula el discriminante, que indica cuántas soluciones hay.',
    factor: 'Factoriza el lado izquierdo.',
    setFactorsToZero: 'Iguala cada factor a cero.',
    noSolution: 'Sin solución real',
  },
};
