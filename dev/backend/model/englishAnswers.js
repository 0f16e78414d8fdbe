/** What the fake model says in English where it cannot work an answer out from its input. */
export const englishAnswers = {
  food: {
    confidence: 0.92,
    label: 'Shoyu ramen',
    summary: 'Wheat noodles in a clear soy broth, topped with pork, egg and scallion.',
    totalMinutes: 45,
    servings: 2,
    ingredients: [
      { amount: '200 g', name: 'ramen noodles' },
      { amount: '800 ml', name: 'chicken stock' },
      { amount: '3 tbsp', name: 'soy sauce' },
      { amount: '1 tbsp', name: 'mirin' },
      { amount: '6 slices', name: 'braised pork' },
      { amount: '2', name: 'eggs' },
      { amount: '', name: 'Ginger, scallion and nori' },
    ],
    steps: [
      'Simmer the stock with sliced ginger for 20 minutes.',
      'Season with soy sauce and mirin.',
      'Boil the eggs for 7 minutes, cool them in ice water and halve them.',
      'Cook the noodles for 2 minutes and drain them well.',
      'Ladle the broth over the noodles and top with pork, egg, scallion and nori.',
    ],
  },
  nature: {
    confidence: 0.94,
    label: 'Monarch butterfly',
    summary:
      'A large orange butterfly with black veins and white-spotted wing borders. It lives in open fields and gardens where milkweed grows.',
    scientificName: 'Danaus plexippus',
    category: 'Insect',
    facts: [
      'Its wingspan is 9 to 10 cm.',
      'Migrates up to 4,800 km each autumn.',
      'Its caterpillars eat only milkweed, which makes them toxic to birds.',
    ],
    lookAlikes: [
      'Viceroy: smaller, with a black line across the hind wing.',
      'Queen: darker brown, with fainter veins.',
    ],
  },
  product: {
    confidence: 0.88,
    label: 'Wireless over-ear headphones',
    brand: 'Auralis',
    summary:
      'Closed-back Bluetooth headphones in teal, with a padded headband and metal sliders. The deep cushions surround the ear and block outside noise.',
  },
  vehicle: {
    confidence: 0.81,
    vin: null,
    make: 'Honda',
    model: 'Accord',
    yearRange: '2003–2007',
    summary: 'A mid-size two-door coupe of the seventh Accord generation.',
    specs: [
      { topic: 'engine', key: 'Engine', value: '2.4 L I4 or 3.0 L V6' },
      { topic: 'other', key: 'Power', value: '160–244 hp' },
      { topic: 'drive', key: 'Drive', value: 'Front-wheel drive' },
      { topic: 'other', key: 'Seats', value: '5' },
    ],
    history: [
      'The seventh generation went on sale for 2003 and was restyled for 2006.',
      'Early V6 automatics are known for transmission wear. Ask for service records.',
    ],
    parts: ['Timing belt kit', 'Front brake pads', 'Cabin air filter', 'Spark plugs'],
  },
  otherVehicle: {
    confidence: 0.7,
    yearRange: '',
    summary: 'Sample details that fit most road vehicles.',
    specs: [{ topic: 'other', key: 'Service interval', value: '12 months' }],
    history: ['Check the manufacturer’s list of recalls for this model year.'],
    parts: ['Front brake pads', 'Wiper blades', 'Cabin air filter'],
  },
  ocr: { summary: 'Printed text read from the photo.' },
  study: {
    summary: 'The key terms and facts from your pages.',
    keyPointsHeading: 'Key points',
    adviceHeading: 'How to study this',
    advice:
      '1. Read the key points once.\n2. Cover them and explain each in your own words.\n3. Practice the flashcards until you know them all.',
    formatQuestion: (term, isPlural) => `What ${isPlural ? 'are' : 'is'} ${term}?`,
    formatCloze: (sentence) => `Fill in the blank: ${sentence}`,
  },
  math: {
    arithmetic: {
      summary: 'A calculation',
      concept: 'Work out parentheses first, then powers, then products, and sums last.',
    },
    linear: {
      summary: 'A linear equation',
      concept: 'An equation stays true when you do the same thing to both sides.',
    },
    quadratic: {
      summary: 'A quadratic equation',
      concept:
        'A product is zero only when one of its factors is zero, so write the equation as a product.',
    },
    evaluate: 'Follow the order of operations.',
    collect: 'Move the unknown to the left and the numbers to the right.',
    divide: 'Divide both sides by the coefficient.',
    discriminant: 'Work out the discriminant, which tells how many solutions there are.',
    factor: 'Factor the left side.',
    setFactorsToZero: 'Set each factor to zero.',
    noSolution: 'No real solution',
  },
};
