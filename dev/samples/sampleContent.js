// What the sample images show. The fake model and the tests compare against these values.
export const SAMPLE_URL = 'https://example.com/menu';
export const SAMPLE_WIFI_PAYLOAD = 'WIFI:T:WPA;S:Harbor Cafe;P:flat-white-2027;;';
export const SAMPLE_EAN13 = '2001234567893';
export const SAMPLE_VIN = '1HGCM82633A004352';
export const SAMPLE_PROBLEM = 'x^2 - 5*x + 6 = 0';

export const OCR_SAMPLE = {
  title: 'The Lighthouse Garden',
  paragraphs: [
    'Every morning the keeper climbed the hill to water a small garden beside the lighthouse. The soil was thin and the wind was salty, but the roses grew taller each year.',
    'Children from the village came on Saturdays to help. They planted lemon trees, counted the ships, and listened to stories about the ocean.',
    'Today the light is automatic, and the garden is open to everyone.',
  ],
};

export const STUDY_SAMPLE = {
  title: 'Cellular Respiration',
  paragraphs: [
    'Respiration is the process that releases energy from glucose.',
    'ATP is the molecule that carries energy inside the cell.',
    'Glycolysis is the splitting of glucose in the cytoplasm.',
    'Pyruvate is the product of glycolysis.',
    'Mitochondria are the organelles that make most ATP.',
    'Oxygen is the final electron acceptor.',
    'Fermentation is a way to make ATP without oxygen.',
    'Enzymes are proteins that speed up each step.',
  ],
};
