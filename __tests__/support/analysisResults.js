const FORMULA_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4000 1000"><path fill="currentColor" d="M0 450h4000v100H0z"/></svg>';

export function createFormula(text, overrides) {
  return { text, svg: FORMULA_SVG, widthEm: 4, heightEm: 1, ...overrides };
}

export function createVinDecode(overrides) {
  return {
    vin: '1HGCM82633A004352',
    checksumValid: true,
    wmi: '1HG',
    modelYear: 2003,
    facts: {
      make: 'Honda',
      model: 'Accord',
      trim: 'EX-V6',
      modelYear: 2003,
      bodyStyle: 'Coupe',
      engine: '3.0 L V6',
      fuel: 'Gasoline',
      drive: null,
      transmission: 'Automatic',
      manufacturer: 'American Honda Motor Co., Inc.',
      country: 'United States',
    },
    ...overrides,
  };
}

const RESULT_FIELDS_BY_MODE = {
  food: {
    label: 'Shoyu ramen',
    summary: 'Wheat noodles in a clear soy broth, topped with pork, egg and scallion.',
    payload: {
      totalMinutes: 45,
      servings: 2,
      ingredients: [
        { amount: '200 g', name: 'ramen noodles' },
        { amount: '800 ml', name: 'chicken stock' },
        { amount: '3 tbsp', name: 'soy sauce' },
      ],
      steps: [
        'Simmer the stock with ginger and garlic for 20 minutes.',
        'Season with soy sauce and mirin.',
        'Boil the noodles, drain them and ladle the broth over.',
      ],
    },
  },
  nature: {
    label: 'Monarch butterfly',
    summary: 'A large orange butterfly with black veins and white-spotted wing borders.',
    payload: {
      scientificName: 'Danaus plexippus',
      category: 'insect',
      facts: ['Migrates up to 4,800 km each autumn.', 'Its caterpillars eat only milkweed.'],
      lookAlikes: ['Viceroy: smaller, with a black line across the hind wing.'],
    },
  },
  product: {
    label: 'Moka Express 6-cup coffee maker',
    summary: 'An aluminum stovetop pot that brews strong coffee with steam pressure.',
    payload: { productBrand: 'Bialetti', searchQuery: 'Bialetti Moka Express 6 cup' },
  },
  vehicle: {
    label: 'Honda Accord',
    summary: 'A mid-size coupe of the seventh Accord generation.',
    payload: {
      make: 'Honda',
      model: 'Accord',
      yearRange: '2003–2007',
      specs: [
        { key: 'Power', value: '240 hp' },
        { key: 'Seats', value: '5' },
      ],
      history: ['The seventh generation went on sale in 2002.'],
      parts: ['Timing belt kit', 'Front brake pads'],
      hasAiDetails: true,
      vinDecode: null,
    },
  },
  math: {
    label: 'x^2 - 5x + 6 = 0',
    summary: 'A quadratic equation solved by factoring.',
    payload: {
      problemText: 'x^2 - 5x + 6 = 0',
      problem: createFormula('x^2 - 5x + 6 = 0'),
      concept: 'A product is zero only when one of its factors is zero.',
      steps: [
        { explanation: 'Find two numbers with product 6 and sum -5.', formula: null },
        { explanation: 'Factor the left side.', formula: createFormula('(x - 2)(x - 3) = 0') },
      ],
      answer: createFormula('x = 2, x = 3'),
      verification: 'checked',
    },
  },
  study: {
    label: 'Cellular respiration',
    summary: 'How cells turn glucose into usable energy.',
    payload: {
      guide: [
        '## Three stages',
        '',
        '1. **Glycolysis** splits glucose in the cytoplasm.',
        '2. The **Krebs cycle** releases carbon dioxide.',
        '3. The **electron transport chain** makes most of the ATP.',
      ].join('\n'),
      flashcards: [
        { question: 'Where does glycolysis take place?', answer: 'In the cytoplasm' },
        { question: 'Which gas does the Krebs cycle release?', answer: 'Carbon dioxide' },
        { question: 'What is the final electron acceptor?', answer: 'Oxygen' },
        { question: 'Which molecule carries energy in a cell?', answer: 'ATP' },
        { question: 'What does glycolysis split glucose into?', answer: 'Two pyruvates' },
      ],
    },
  },
  ocr: {
    label: 'Opening hours',
    summary: 'A notice with the opening hours of a library.',
    payload: {},
    text: 'Opening hours\nThe library is open every day from nine to six.',
  },
};

/** Returns the server's result for an AI `mode`. `overrides.payload` is merged into the payload. */
export function createAnalysisResult(mode, overrides = {}) {
  const fields = RESULT_FIELDS_BY_MODE[mode];
  return {
    confidence: 0.92,
    sourceLang: 'en',
    targetLang: null,
    text: null,
    translatedText: null,
    ...fields,
    ...overrides,
    payload: { ...fields.payload, ...overrides.payload },
  };
}
